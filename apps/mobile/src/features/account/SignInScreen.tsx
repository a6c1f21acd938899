import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";

import { hasErrorCode } from "../../api/client";
import { ErrorBanner } from "../../api/ErrorBanner";
import { ERROR_MESSAGES } from "../../api/errorMessages";
import { Banner, Button, ConfirmSheet, HeroScrollContent, ListRow, Column, BrandHero } from "../../design-system";
import type { IdentityCredential } from "../../platform/interfaces";
import { useServices } from "../../platform/services";
import { SetAlarmsCard } from "../alarms/SetAlarmsCard";
import { signIn, switchAccount } from "./accountActions";
import { LegalLinks } from "./LegalLinks";
import { useSession } from "./sessionStore";

export function SignInScreen(): ReactElement {
  const services = useServices();
  const { SignInButton } = services.identityProvider;
  const sessionErrorCode = useSession((session) => session.errorCode);
  const [otherAccountCredential, setOtherAccountCredential] = useState<IdentityCredential | null>(null);

  const { mutate, error, isPending } = useMutation({
    async mutationFn() {
      const credential = await services.identityProvider.requestCredential();
      if (!credential) return;
      try {
        await signIn(services, credential);
      } catch (signInError) {
        if (!hasErrorCode(signInError, "crew_id_conflict")) throw signInError;
        setOtherAccountCredential(credential);
      }
    },
  });

  const footer = (
    <>
      <ErrorBanner title="Couldn't sign you in" error={error} />
      {isPending || error ? (
        <Button label={isPending ? "Signing in" : "Try again"} isLoading={isPending} onPress={mutate} />
      ) : (
        <SignInButton onPress={() => mutate()} />
      )}
    </>
  );

  return (
    <HeroScrollContent
      isHeroDark
      hero={<BrandHero title={"Sign in,\nstay anonymous."} message="Nightstop stores no name and no email." />}
      footer={footer}
    >
      {sessionErrorCode && (
        <Banner tone="warning" title="You're signed out" message={ERROR_MESSAGES[sessionErrorCode]} />
      )}
      <SetAlarmsCard />
      <Column>
        <ListRow
          icon="shield-checkmark"
          title="A random crew ID"
          subtitle="It's all that other crew see on your posts"
        />
        <ListRow
          icon="phone-portrait"
          title="Your schedule stays here"
          subtitle="Trips, hotel notes and location stay on this phone"
        />
      </Column>
      <LegalLinks />
      {otherAccountCredential && (
        <SwitchAccountSheet credential={otherAccountCredential} onClose={() => setOtherAccountCredential(null)} />
      )}
    </HeroScrollContent>
  );
}

function SwitchAccountSheet({
  credential,
  onClose,
}: {
  credential: IdentityCredential;
  onClose: () => void;
}): ReactElement {
  const services = useServices();
  const { mutate, error, isPending } = useMutation({ mutationFn: () => switchAccount(services, credential) });

  return (
    <ConfirmSheet
      title="Use a different account?"
      message="This phone is set up for another account. Continuing clears its trips, notes and alarms from this phone and gives you a new crew ID."
      confirmLabel="Clear and continue"
      isLoading={isPending}
      onConfirm={mutate}
      onClose={onClose}
    >
      <ErrorBanner title="Couldn't sign you in" error={error} />
    </ConfirmSheet>
  );
}

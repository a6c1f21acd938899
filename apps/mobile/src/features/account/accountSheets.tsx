import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { ErrorBanner } from "../../api/ErrorBanner";
import { Banner, ConfirmSheet, Text } from "../../design-system";
import { useServices } from "../../platform/services";
import { deleteAccount, signOut } from "./accountActions";
import { endSession } from "./sessionStore";

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const services = useServices();
  const { mutate, isPending, isError } = useMutation({ mutationFn: () => signOut(services) });

  return (
    <ConfirmSheet
      title="Sign out?"
      message="Reminders and delay alerts stop. Your trips and notes stay on this phone, and alarms that you've set still ring."
      confirmLabel={isError ? "Sign out anyway" : "Yes, sign out"}
      isLoading={isPending}
      onConfirm={isError ? () => void endSession(services.secureStorage) : mutate}
      onClose={onClose}
    >
      {isError && (
        <Banner
          tone="error"
          title="Couldn't reach Nightstop"
          message="If you sign out now, delay alerts for the next 7 days may still arrive."
        />
      )}
    </ConfirmSheet>
  );
}

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const services = useServices();
  const { mutate, error, isPending } = useMutation({ mutationFn: () => deleteAccount(services) });

  return (
    <ConfirmSheet
      title="Delete your account?"
      message="This removes your posts and remaining months, cancels your alarms and alerts, and clears Nightstop's data from this phone. It can't be undone."
      confirmLabel="Delete my account"
      isLoading={isPending}
      onConfirm={mutate}
      onClose={onClose}
    >
      <Text color="textSecondary">
        We keep only a scrambled form of your sign-in, whether you used the free month, and whether the account was
        suspended.
      </Text>
      <ErrorBanner title="Couldn't delete your account" error={error} />
    </ConfirmSheet>
  );
}

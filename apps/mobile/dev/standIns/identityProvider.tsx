import type { ReactElement } from "react";

import { ApiError } from "../../src/api/client";
import { Button } from "../../src/design-system";
import type { IdentityProvider } from "../../src/platform/interfaces";
import type { DevStore } from "../devStore";
import { callDevRoute } from "./network";

function SignInButton({ onPress }: { onPress: () => void }): ReactElement {
  return <Button label="Sign in with test login" icon="key" onPress={onPress} />;
}

/** Signs in with a token from the dev server's issuer, which the server's real verifier checks. */
export function createIdentityProviderStandIn(devStore: DevStore): IdentityProvider {
  return {
    SignInButton,
    async requestCredential() {
      const subject = devStore.getState().testLogin;
      if (subject === "refused") return { provider: "apple", identityToken: "invalid-token" };

      try {
        const { identityToken } = await callDevRoute<{ identityToken: string }>(devStore, "POST", "/identity-tokens", {
          subject,
        });
        return { provider: "apple", identityToken };
      } catch (error) {
        throw new ApiError("network_error", String(error));
      }
    },
  };
}

import { GoogleSignin, GoogleSigninButton } from "@react-native-google-signin/google-signin";
import type { ReactElement } from "react";
import { useColorScheme } from "react-native";

import { sizes } from "../../design-system";
import type { IdentityProvider } from "../interfaces";

function SignInButton({ onPress }: { onPress: () => void }): ReactElement {
  const color = useColorScheme() === "dark" ? "dark" : "light";
  return (
    <GoogleSigninButton
      size={GoogleSigninButton.Size.Wide}
      color={color}
      style={{ width: "100%", height: sizes.button }}
      onPress={onPress}
    />
  );
}

export function createGoogleIdentityProvider(webClientId: string): IdentityProvider {
  return {
    SignInButton,

    async requestCredential() {
      GoogleSignin.configure({ webClientId, scopes: [] });
      await GoogleSignin.hasPlayServices();
      // Without this, the library reuses the previous account and never shows the account chooser.
      await GoogleSignin.signOut();

      const response = await GoogleSignin.signIn();
      if (response.type === "cancelled") return null;
      if (!response.data.idToken) throw new Error("Google's credential has no idToken");
      return { provider: "google", identityToken: response.data.idToken };
    },
  };
}

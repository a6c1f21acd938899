import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  signInAsync,
} from "expo-apple-authentication";
import type { ReactElement } from "react";
import { useColorScheme } from "react-native";

import { sizes } from "../../design-system";
import type { IdentityProvider } from "../interfaces";

function SignInButton({ onPress }: { onPress: () => void }): ReactElement {
  const isDark = useColorScheme() === "dark";
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={isDark ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK}
      cornerRadius={sizes.button / 2}
      style={{ height: sizes.button }}
      onPress={onPress}
    />
  );
}

export const appleIdentityProvider: IdentityProvider = {
  SignInButton,

  async requestCredential() {
    try {
      const { identityToken } = await signInAsync({ requestedScopes: [] });
      if (!identityToken) throw new Error("Apple's credential has no identityToken");
      return { provider: "apple", identityToken };
    } catch (error) {
      if ((error as { code?: string }).code === "ERR_REQUEST_CANCELED") return null;
      throw error;
    }
  },
};

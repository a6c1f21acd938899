import type { AppConfig } from "../interfaces";

export interface BuildConfig extends AppConfig {
  googleWebClientId: string;
}

function requireVariable(name: string, value: string | undefined): string {
  if (!value) throw new Error(`${name} was not set when the app was built. See .env.example.`);
  return value;
}

/** Expo inlines only literal `process.env.EXPO_PUBLIC_*` expressions. */
export function readBuildConfig(): BuildConfig {
  return {
    apiUrl: requireVariable("EXPO_PUBLIC_API_URL", process.env.EXPO_PUBLIC_API_URL),
    supportEmail: requireVariable("EXPO_PUBLIC_SUPPORT_EMAIL", process.env.EXPO_PUBLIC_SUPPORT_EMAIL),
    termsUrl: requireVariable("EXPO_PUBLIC_TERMS_URL", process.env.EXPO_PUBLIC_TERMS_URL),
    googleWebClientId: requireVariable(
      "EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID",
      process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    ),
  };
}

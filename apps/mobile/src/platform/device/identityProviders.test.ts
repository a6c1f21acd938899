import { GoogleSignin } from "@react-native-google-signin/google-signin";
import { signInAsync } from "expo-apple-authentication";

import { appleIdentityProvider } from "./appleIdentityProvider";
import { createGoogleIdentityProvider } from "./googleIdentityProvider";

jest.mock("expo-apple-authentication", () => ({ signInAsync: jest.fn() }));
jest.mock("@react-native-google-signin/google-signin", () => ({
  GoogleSignin: { configure: jest.fn(), hasPlayServices: jest.fn(), signOut: jest.fn(), signIn: jest.fn() },
}));

describe("Apple", () => {
  it("returns the identity token without requesting name or email", async () => {
    signInAsync.mockResolvedValueOnce({ identityToken: "token" });

    expect(await appleIdentityProvider.requestCredential()).toEqual({ provider: "apple", identityToken: "token" });
    expect(signInAsync).toHaveBeenCalledWith({ requestedScopes: [] });
  });

  it("returns null when the user cancels", async () => {
    signInAsync.mockRejectedValueOnce({ code: "ERR_REQUEST_CANCELED" });

    expect(await appleIdentityProvider.requestCredential()).toBeNull();
  });

  it("rejects on any other failure", async () => {
    signInAsync.mockRejectedValueOnce(new Error("Failed"));

    await expect(appleIdentityProvider.requestCredential()).rejects.toThrow("Failed");
  });
});

describe("Google", () => {
  const provider = createGoogleIdentityProvider("web-client-id");

  it("returns an ID token for the web client", async () => {
    GoogleSignin.signIn.mockResolvedValueOnce({ type: "success", data: { idToken: "token" } });

    expect(await provider.requestCredential()).toEqual({ provider: "google", identityToken: "token" });
    expect(GoogleSignin.configure).toHaveBeenCalledWith({ webClientId: "web-client-id", scopes: [] });
  });

  it("returns null when the user cancels", async () => {
    GoogleSignin.signIn.mockResolvedValueOnce({ type: "cancelled", data: null });

    expect(await provider.requestCredential()).toBeNull();
  });
});

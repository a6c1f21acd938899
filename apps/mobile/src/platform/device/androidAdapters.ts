export { createGoogleIdentityProvider } from "./googleIdentityProvider";

export { createGoogleIdentityProvider } from "./googleIdentityProvider";
export { androidAlarmScheduler } from "./androidAlarmScheduler";

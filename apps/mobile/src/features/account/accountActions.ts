import { getResponseBody } from "../../api/client";
import type { IdentityCredential } from "../../platform/interfaces";
import type { Services } from "../../platform/services";
import { createRandomId } from "../../storage/ids";
import { resetStores } from "../../storage/persistedStore";
import { deleteDelayWatches } from "../delays/syncDelayWatches";
import { getProfile, updateProfile } from "../profile/profileStore";
import { endSession, startSession } from "./sessionStore";

function createCrewId(): string {
  return `crew_${createRandomId(10)}`;
}

async function requestSessionToken({ api }: Services, credential: IdentityCredential, crewId: string): Promise<string> {
  const { sessionToken } = await getResponseBody(api.POST("/sessions", { body: { ...credential, crewId } }));
  return sessionToken;
}

async function clearPhoneData({ clearQueries, secureStorage }: Services): Promise<void> {
  resetStores();
  await clearQueries();
  await secureStorage.clear();
}

/** Rejects with `crew_id_conflict` if the phone's crew ID belongs to another account. */
export async function signIn(services: Services, credential: IdentityCredential): Promise<void> {
  const crewId = getProfile().crewId ?? createCrewId();
  const sessionToken = await requestSessionToken(services, credential, crewId);
  updateProfile({ crewId });
  await startSession(services.secureStorage, sessionToken);
}

/** Signs in under a new crew ID. The phone's data is cleared only after the server has accepted. */
export async function switchAccount(services: Services, credential: IdentityCredential): Promise<void> {
  const crewId = createCrewId();
  const sessionToken = await requestSessionToken(services, credential, crewId);
  const { airline, role } = getProfile();
  await clearPhoneData(services);
  updateProfile({ crewId, airline, role });
  await startSession(services.secureStorage, sessionToken);
}

export async function signOut(services: Services): Promise<void> {
  await deleteDelayWatches(services);
  await services.api.DELETE("/sessions/current");
  await endSession(services.secureStorage);
}

export async function deleteAccount(services: Services): Promise<void> {
  await deleteDelayWatches(services);
  await services.api.DELETE("/account");
  await Promise.all([endSession(services.secureStorage), clearPhoneData(services)]);
}

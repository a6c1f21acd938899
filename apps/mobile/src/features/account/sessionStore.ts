import { create } from "zustand";

import type { SessionErrorCode } from "../../api/client";
import type { SecureStorage } from "../../platform/interfaces";
import { isFirstLaunch } from "../../storage/persistedStore";
import { getProfile } from "../profile/profileStore";

const SESSION_TOKEN_KEY = "sessionToken";

interface SessionState {
  sessionToken: string | null;
  /** Why the server ended the last session, if it did. */
  errorCode: SessionErrorCode | null;
}

export const useSession = create<SessionState>(() => ({ sessionToken: null, errorCode: null }));

export function getSessionToken(): string | null {
  return useSession.getState().sessionToken;
}

export async function loadSession(secureStorage: SecureStorage): Promise<void> {
  // Keychain values survive a reinstall on iOS, and the stores do not.
  if (await isFirstLaunch()) await secureStorage.clear();
  const sessionToken = getProfile().crewId === null ? null : await secureStorage.getItem(SESSION_TOKEN_KEY);
  useSession.setState({ sessionToken, errorCode: null });
}

export async function startSession(secureStorage: SecureStorage, sessionToken: string): Promise<void> {
  await secureStorage.setItem(SESSION_TOKEN_KEY, sessionToken);
  useSession.setState({ sessionToken, errorCode: null });
}

/** Forgets the session token. Trips, drafts and alarms stay. */
export async function endSession(
  secureStorage: SecureStorage,
  errorCode: SessionErrorCode | null = null,
): Promise<void> {
  useSession.setState({ sessionToken: null, errorCode });
  await secureStorage.deleteItem(SESSION_TOKEN_KEY);
}

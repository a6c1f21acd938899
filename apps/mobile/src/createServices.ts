import { connectToRoom } from "./api/chatSocket";
import { createApiClient, type ApiClientOptions } from "./api/client";
import { createQueryCache } from "./api/queryCache";
import { endSession, getSessionToken } from "./features/account/sessionStore";
import type { Adapters } from "./platform/interfaces";
import type { Clients, Services } from "./platform/services";
import { createSyncTasks } from "./sync/createSyncTasks";

export function createServices(adapters: Adapters): Services {
  const apiOptions: ApiClientOptions = {
    baseUrl: adapters.config.apiUrl,
    fetch: adapters.fetch,
    getSessionToken,
    onUnauthorized: (errorCode) => void endSession(adapters.secureStorage, errorCode),
  };
  const api = createApiClient(apiOptions);
  const clients: Clients = {
    ...adapters,
    ...createQueryCache(),
    api,
    billing: adapters.createBilling(api),
    connectToRoom: (roomId, listeners) => connectToRoom(apiOptions, roomId, listeners),
  };

  return { ...clients, ...createSyncTasks(clients) };
}

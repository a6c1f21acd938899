import type { Adapters, NetworkMonitor } from "../../src/platform/interfaces";
import type { DevStore } from "../devStore";
import { waitForMode } from "./delay";

export function createFetchStandIn(devStore: DevStore): Adapters["fetch"] {
  return async (url, init) => {
    await waitForMode(devStore, "networkMode");
    const { networkMode } = devStore.getState();
    if (networkMode === "offline") throw new TypeError("Network request failed");
    if (networkMode === "failing")
      return new Response('{"code":"service_unavailable","message":"networkMode is failing"}', { status: 503 });
    return fetch(url, init);
  };
}

export function createNetworkMonitorStandIn(devStore: DevStore): NetworkMonitor {
  return { subscribe: (listener) => devStore.subscribe(({ networkMode }) => listener(networkMode !== "offline")) };
}

/** Calls one of the dev server's `/dev` routes, which the OpenAPI file does not list. */
export async function callDevRoute<Body>(
  devStore: DevStore,
  method: string,
  path: string,
  body?: object,
): Promise<Body> {
  const init = body
    ? { method, headers: { "content-type": "application/json" }, body: JSON.stringify(body) }
    : { method };
  const response = await fetch(`${devStore.getState().apiUrl}/dev${path}`, init);
  if (!response.ok) throw new Error(`${method} /dev${path} responded with status ${response.status}`);
  return (await response.json()) as Body;
}

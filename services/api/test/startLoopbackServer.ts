import { once } from "node:events";
import { createServer } from "node:http";
import { onTestFinished } from "vitest";

async function listenOnFreePort(server) {
  await once(server.listen(0, "127.0.0.1"), "listening");
  return `http://127.0.0.1:${server.address().port}`;
}

/** Serves `handleRequest` on a free loopback port until the test ends, and returns the base URL. */
export function startLoopbackServer(handleRequest) {
  const server = createServer(handleRequest);
  onTestFinished(() => server.close().closeAllConnections());
  return listenOnFreePort(server);
}

/** Returns the URL of a loopback server that has just been closed. */
export async function getClosedServerUrl() {
  const server = createServer();
  const url = await listenOnFreePort(server);
  await once(server.close(), "close");
  return url;
}

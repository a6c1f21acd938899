import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";

import { attachInMemoryChat } from "./inMemoryChat";
import { createRoutes, createServerState } from "./inMemoryRoutes";

const STATUS_CODES = {
  session_invalid: 401,
  identity_rejected: 401,
  account_suspended: 403,
  not_found: 404,
  crew_id_conflict: 409,
  rate_limited: 429,
  service_unavailable: 503,
};

const stopFunctions = [];

export async function stopInMemoryServers() {
  await Promise.all(stopFunctions.splice(0).map((stopServer) => stopServer()));
}

/** Starts a server with the API's routes that stores rows and applies no rule but hiding at three reports. */
export async function startInMemoryServer(initialState = {}) {
  const state = { ...createServerState(), ...initialState };
  const routes = createRoutes(state);
  /** Maps a route, or "*" for all, to an error code or to "timeout". */
  const failures = {};
  const requests = [];

  const httpServer = createServer(async (request, response) => {
    const [path, search] = request.url.split("?");
    const [, resource, parameter] = path.split("/");
    const route = `${request.method} /${resource}`;
    const input = {
      route,
      parameter,
      query: Object.fromEntries(new URLSearchParams(search)),
      body: JSON.parse((await text(request).catch(() => "")) || "null"),
    };
    requests.push(input);

    const code = failures[route] ?? failures["*"];
    if (code === "timeout") return;
    if (code) return response.writeHead(STATUS_CODES[code]).end(JSON.stringify({ code, message: code }));

    const body = routes[route](input);
    response.writeHead(body ? 200 : 204).end(JSON.stringify(body));
  });

  await once(httpServer.listen(0, "127.0.0.1"), "listening");
  const chatServer = attachInMemoryChat(httpServer, state, failures);
  stopFunctions.push(() => {
    httpServer.close().closeAllConnections();
    return chatServer.close();
  });

  const listRequestBodies = (route) => requests.filter((request) => request.route === route).map(({ body }) => body);
  return {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    state,
    failures,
    requests,
    listRequestBodies,
    chatServer,
  };
}

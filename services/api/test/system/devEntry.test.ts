import { expect, it } from "vitest";

import { startApiProcess } from "../apiProcess.ts";
import { buildDelayProgram } from "../delayTestApp.ts";
import { startLoopbackServer } from "../startLoopbackServer.ts";
import { HOUR_MS } from "../testApp.ts";

async function getDelayStatus(api) {
  return (await api.sendRequest({ operation: "GET /delays" }, (await api.signIn()).headers)).body.status;
}

async function startWatchedGroundStop(api) {
  const watch = { airports: ["ORD"], windowStart: new Date(), windowEnd: new Date(Date.now() + HOUR_MS) };
  const body = { pushToken: "token-1", platform: "ios", watches: [watch] };
  await api.sendRequest({ operation: "PUT /delaywatch", body }, (await api.signIn()).headers);
  await api.sendRequest({ operation: "PUT /dev/delay-feed", body: { delayPrograms: [buildDelayProgram()] } });
}

it("reports delays as soon as it listens", async () => {
  expect(await getDelayStatus(await startApiProcess())).toBe("ok");
});

it("records the push for a ground stop that the dev route starts", async () => {
  const api = await startApiProcess();

  await startWatchedGroundStop(api);

  const { body } = await api.sendRequest({ operation: "GET /dev/pushes", query: { pushToken: "token-1" } });
  expect(body.pushes).toEqual([
    { title: "Ground stop at ORD", message: "Flights to ORD are held on the ground.", data: { link: "briefing" } },
  ]);
});

it("polls DELAY_FEED_URL when it is set", async () => {
  const feedUrl = await startLoopbackServer((_request, response) => response.writeHead(500).end());

  expect(await getDelayStatus(await startApiProcess({ DELAY_FEED_URL: feedUrl }))).toBe("unavailable");
});

it("sends through PUSH_GATEWAY_URL when it is set", async () => {
  const requestUrls = [];
  const gatewayUrl = await startLoopbackServer((request, response) => {
    requestUrls.push(request.url);
    response.end('{"counts":1}');
  });

  await startWatchedGroundStop(await startApiProcess({ PUSH_GATEWAY_URL: gatewayUrl }));

  await expect.poll(() => requestUrls).toEqual(["/api/push"]);
});

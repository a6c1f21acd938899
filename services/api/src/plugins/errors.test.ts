import { expect, it } from "vitest";

import { createTestApp } from "../../test/testApp.ts";

function buildSignInRequest(body, contentType = "application/json") {
  return { method: "POST", url: "/sessions", headers: { "content-type": contentType }, body };
}

it.each([
  ["malformed JSON", buildSignInRequest('{"provider":'), "invalid_request"],
  ["an unsupported content type", buildSignInRequest("<xml/>", "text/xml"), "invalid_request"],
  ["an oversized body", buildSignInRequest(JSON.stringify("x".repeat(40_000))), "invalid_request"],
  ["a malformed URL", { url: "/weather/%E0" }, "invalid_request"],
  ["an unknown route", { url: "/flights" }, "not_found"],
])("responds to %s with an ErrorBody", async (_description, request, expectedCode) => {
  const { app } = await createTestApp();

  expect((await app.inject(request)).json()).toEqual({ code: expectedCode, message: expect.any(String) });
});

it("does not reveal an unexpected error's message", async () => {
  const identityVerifier = { verifyToken: () => Promise.reject(new Error("Internal detail")) };
  const { postSession } = await createTestApp({ identityVerifier });

  expect((await postSession()).json()).toEqual({ code: "internal_error", message: "Internal server error" });
});

import { createApiClient, REQUEST_TIMEOUT_MS } from "./client";

function createTestClient(fetch) {
  const options = {
    baseUrl: "http://localhost",
    fetch,
    getSessionToken: jest.fn(() => "token"),
    onUnauthorized: jest.fn(),
  };
  return { api: createApiClient(options), ...options };
}

const refuseSession = async () => Response.json({ code: "session_invalid", message: "" }, { status: 401 });

afterEach(() => jest.useRealTimers());

it("sends the session token", async () => {
  const { api, fetch } = createTestClient(jest.fn(async () => Response.json({})));

  await api.GET("/subscription");

  expect(fetch.mock.calls[0][1].headers.get("authorization")).toBe("Bearer token");
});

it("reports a refused session", async () => {
  const { api, onUnauthorized } = createTestClient(refuseSession);

  await api.GET("/subscription").catch(() => undefined);

  expect(onUnauthorized).toHaveBeenCalledWith("session_invalid");
});

it("ignores the refusal of a token that has since been replaced", async () => {
  const { api, getSessionToken, onUnauthorized } = createTestClient(refuseSession);
  getSessionToken.mockReturnValueOnce("old-token");

  await api.GET("/subscription").catch(() => undefined);

  expect(onUnauthorized).not.toHaveBeenCalled();
});

it("treats the 403 page of a captive portal as a network error", async () => {
  const { api } = createTestClient(async () => new Response("<html>Accept the terms</html>", { status: 403 }));

  await expect(api.GET("/subscription")).rejects.toMatchObject({ code: "network_error" });
});

it("rejects a request that hangs", async () => {
  jest.useFakeTimers();
  const { api } = createTestClient(
    (_url, { signal }) => new Promise((_resolve, reject) => signal.addEventListener("abort", reject)),
  );
  const result = api.GET("/subscription").catch((error) => error);

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await result).toMatchObject({ code: "network_error" });
});

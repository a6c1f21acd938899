import { act, fireEventAsync, screen, waitFor } from "@testing-library/react-native";

import { buildMessage } from "../../../test/builders";
import { enterText, openTab, pressButton, pressButtonByContent, pressControl } from "../../../test/interactions";
import { renderOnboardedApp } from "../../../test/renderApp";

const MESSAGE = buildMessage();

async function openRoom() {
  await openTab("Chat");
  await pressButtonByContent(/Denver.*Tue, Feb 9/);
}

async function renderRoom({ messages = [MESSAGE], ...serverState } = {}) {
  const app = await renderOnboardedApp({ server: { messages: [...messages], ...serverState } });
  await openRoom();
  await screen.findByText(messages[0].text);
  await waitFor(() => expect(app.server.chatServer.sockets.adapter.rooms.has(MESSAGE.roomId)).toBe(true));
  return app;
}

async function sendFirstMessage(text) {
  await enterText("Message", text);
  await pressButton("Send");
  await pressButton("Agree and post");
}

describe("the room list", () => {
  it("has an empty state without layovers", async () => {
    await renderOnboardedApp({ dev: { calendarEvents: [] } });

    await openTab("Chat");

    expect(screen.getByText("No layovers, no rooms")).toBeOnTheScreen();
  });

  it("sends no room ID until a room is opened", async () => {
    const { server } = await renderOnboardedApp();

    await openTab("Chat");

    expect([server.listRequestBodies("GET /rooms").length, server.chatServer.engine.clientsCount]).toEqual([0, 0]);
  });
});

it("shows a message with its crew ID and the room's local time", async () => {
  await renderRoom();

  expect(screen.getByText("crew_otherpilot · 06:31")).toBeOnTheScreen();
});

it("shows a sent message once", async () => {
  await renderRoom();

  await sendFirstMessage(" Lobby at six ");

  await screen.findByText(/^You · 07:0\d$/);
  expect(screen.getAllByText("Lobby at six")).toHaveLength(1);
});

it("shows an incoming message", async () => {
  const { server } = await renderRoom();
  server.state.messages.unshift(buildMessage({ id: "message-2", text: "See you there" }));

  server.chatServer.emit("message", server.state.messages[0]);

  expect(await screen.findByText("See you there")).toBeOnTheScreen();
});

it("removes a message that the server hides", async () => {
  const { server } = await renderRoom();
  server.state.messages = [];

  server.chatServer.emit("hidden", MESSAGE);

  expect(await screen.findByText("Say hello")).toBeOnTheScreen();
});

it("loads older messages at the end of the list", async () => {
  await renderRoom({
    pageSize: 1,
    messages: [MESSAGE, buildMessage({ id: "message-0", createdAt: "2027-02-07T20:00:00Z", text: "Earlier" })],
  });
  await enterText("Message", "Connected");
  await screen.findByRole("button", { name: "Send", disabled: false });

  await waitFor(async () => {
    await fireEventAsync(screen.getByText(MESSAGE.text), "endReached");
    expect(screen.getByText("Sun, Feb 7")).toBeOnTheScreen();
  });
});

it("disables sending and keeps messages readable while offline", async () => {
  const { devStore } = await renderRoom();
  await enterText("Message", "Hello");

  await act(async () => devStore.setState({ networkMode: "offline" }));

  expect(screen.getByText("Reconnecting")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
  expect(screen.getByText(MESSAGE.text)).toBeOnTheScreen();
});

it("catches up on new and hidden messages after the socket drops", async () => {
  const { server } = await renderRoom();

  for (const socket of server.chatServer.sockets.sockets.values()) socket.conn.close();
  await screen.findByText("Reconnecting");
  server.state.messages = [buildMessage({ id: "message-2", text: "Missed message" })];

  expect(await screen.findByText("Missed message")).toBeOnTheScreen();
  expect(screen.queryByText(MESSAGE.text)).toBeNull();
});

it("sends an unacknowledged message on retry after a restart", async () => {
  const { server, restartApp } = await renderRoom();
  server.failures.message = "service_unavailable";
  await sendFirstMessage("Lobby at six");
  await screen.findByText("Not sent");
  delete server.failures.message;
  await restartApp();
  await openRoom();

  await pressButton("Retry");

  await waitFor(() => expect(server.state.messages.map(({ text }) => text)).toEqual(["Lobby at six", MESSAGE.text]));
});

it("keeps a draft after leaving", async () => {
  const { restartApp } = await renderRoom();
  await enterText("Message", "Half a thou");

  await restartApp();
  await openRoom();

  expect(screen.getByLabelText("Message")).toHaveDisplayValue("Half a thou");
});

it("counts and refuses text over 1,000 characters", async () => {
  await renderRoom();

  await enterText("Message", "x".repeat(1001));

  expect(screen.getByText("1001 / 1000")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

it("reports a message from a long press", async () => {
  const { server } = await renderRoom();
  await fireEventAsync(screen.getByText(MESSAGE.text), "longPress");
  await pressButton("Report message");
  await pressControl("radio", "Offensive or harassing");

  await pressButton("Send report");

  await screen.findByText("Say hello");
  expect(server.state.reportedIds).toEqual([MESSAGE.id]);
});

it("keeps the retry line when a message arrives after the history failed to load", async () => {
  const { server } = await renderOnboardedApp({ failures: { "GET /rooms": "service_unavailable" } });
  await openRoom();
  await screen.findByText("Couldn't load messages");

  await sendFirstMessage("Lobby at six");

  await waitFor(() => expect(server.state.messages).toHaveLength(1));
  await screen.findByText(/^You · \d/);
  expect(await screen.findByText("Some messages may be missing.")).toBeOnTheScreen();
});

it("goes to Sign-in when the handshake is refused", async () => {
  await renderOnboardedApp({ failures: { handshake: "session_invalid" } });

  await openRoom();

  expect(await screen.findByText("You're signed out")).toBeOnTheScreen();
});

import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";

/** Waits for the control, then presses it. */
export async function pressControl(role, name) {
  await fireEventAsync.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name) {
  return pressControl("button", name);
}

function getTextContent(node) {
  return typeof node === "string" ? node : node.children.map(getTextContent).join("");
}

/** Matches `pattern` against all of a button's text. The `name` option matches only one text element at a time. */
export function findButtonByContent(pattern) {
  return waitFor(() => {
    const button = screen.getAllByRole("button").find((element) => pattern.test(getTextContent(element)));
    if (!button) throw new Error(`No button's text matches ${pattern}`);
    return button;
  });
}

export async function pressButtonByContent(pattern) {
  await fireEventAsync.press(await findButtonByContent(pattern));
}

export function openTab(name) {
  return pressControl("tab", name);
}

export async function enterText(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export function openSampleTrip() {
  return pressButton(/Feb 9 – 11/);
}

export async function openLayover(cityName) {
  await openSampleTrip();
  await pressButtonByContent(new RegExp(`^Layover.*${cityName}`));
}

/** Opens the Denver layover and sets its alarm for a van at `vanTime`. */
export async function setDenverAlarm(vanTime = "06:30") {
  await openLayover("Denver");
  await pressButton("Set your van time");
  await enterText("Van time", vanTime);
  await pressButton("Set alarm");
}

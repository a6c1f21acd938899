import { fireEventAsync, screen } from "@testing-library/react-native";

/** Waits for the control, then presses it. */
export async function pressControl(role, name) {
  await fireEventAsync.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name) {
  return pressControl("button", name);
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
  await pressButton(cityName);
}

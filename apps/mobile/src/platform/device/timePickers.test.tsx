import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { renderAsync } from "@testing-library/react-native";

import { pressButton } from "../../../test/interactions";
import { AndroidTimePicker, IosTimePicker } from "./timePickers";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const PROPS = { label: "Van time", minuteOfDay: 6 * 60 + 30, uses24HourClock: true, onChange: jest.fn() };

async function getIosPickerProps() {
  await renderAsync(<IosTimePicker {...PROPS} />);
  return DateTimePicker.mock.calls[0][0];
}

async function getAndroidPickerProps() {
  await renderAsync(<AndroidTimePicker {...PROPS} />);
  await pressButton(/06:30/);
  return DateTimePickerAndroid.open.mock.calls[0][0];
}

describe.each([
  ["iOS", getIosPickerProps],
  ["Android", getAndroidPickerProps],
])("the %s picker", (_platform, getPickerProps) => {
  it("shows the time independently of the phone's zone", async () => {
    expect(await getPickerProps()).toMatchObject({
      mode: "time",
      timeZoneName: "UTC",
      value: new Date("2020-01-01T06:30:00Z"),
    });
  });

  it("reports the chosen minute of the day", async () => {
    (await getPickerProps()).onValueChange({}, new Date("2020-01-01T07:05:00Z"));

    expect(PROPS.onChange).toHaveBeenCalledWith(7 * 60 + 5);
  });
});

import type { HotelRequest } from "../../src/modules/hotels/schemas.ts";

interface SampleHotel extends HotelRequest {
  /** Pilots' van instructions by airline code. */
  vanTexts: Record<string, string>;
}

/** The invented hotels that the app's sample schedules name. */
export const SAMPLE_HOTELS: SampleHotel[] = [
  {
    city: "denver-den",
    name: "The Larkspur Downtown",
    deskHours: "24 hours",
    gymHours: "05:00–23:00",
    breakfastHours: "07:00–10:00",
    phone: "+1 303 555 0142",
    address: "1650 Larkspur Court, Denver",
    wifiName: "Larkspur_Guest",
    vanTexts: { AA: "Level 5, door 505, island 3. Call the desk from the train. Allow 40 minutes to the hotel." },
  },
  {
    city: "miami-mia",
    name: "Coral Lantern Hotel",
    deskHours: "24 hours",
    gymHours: "24 hours",
    breakfastHours: "06:30–10:30",
    phone: "+1 305 555 0117",
    address: "220 Coral Lantern Way, Miami",
    wifiName: "CoralLantern",
    vanTexts: { DL: "Departures level, outside door 21. The teal van passes every 20 minutes." },
  },
  {
    city: "boston-bos",
    name: "Beacon Tidewater Inn",
    deskHours: "24 hours",
    gymHours: "06:00–22:00",
    breakfastHours: "06:00–09:30",
    phone: "+1 617 555 0163",
    address: "48 Tidewater Wharf, Boston",
    wifiName: "Tidewater-Guest",
    vanTexts: { DL: "Terminal A, lower level, outer curb. Text the driver when you block in." },
  },
  {
    city: "austin-aus",
    name: "Hotel Bluebonnet",
    deskHours: "24 hours",
    gymHours: "05:00–24:00",
    breakfastHours: "06:30–10:00",
    phone: "+1 512 555 0189",
    address: "905 Pecan Mill Road, Austin",
    wifiName: "Bluebonnet WiFi",
    vanTexts: { DL: "Cross to the outer curb at baggage claim 3. Look for an unmarked gray van." },
  },
  {
    city: "tokyo-hnd",
    name: "Shiokaze Bay Hotel",
    deskHours: "24 hours",
    gymHours: "24 hours",
    breakfastHours: "06:00–10:30",
    phone: "",
    address: "2-14 Shiokaze, Shinagawa, Tokyo",
    wifiName: "SHIOKAZE_BAY",
    vanTexts: { DL: "Terminal 3, first floor, charter bus lane. The driver waits with a sign and leaves on time." },
  },
];

import type { NewPick } from "../../src/modules/picks/schemas.ts";

export const AREA_COORDINATES = {
  LoDo: [39.753, -105.0],
  "Capitol Hill": [39.734, -104.98],
  Highland: [39.763, -105.011],
  "Five Points": [39.755, -104.978],
  "City Park": [39.747, -104.951],
  Baker: [39.716, -104.993],
  "Washington Park": [39.7, -104.971],
  "Little Italy": [32.723, -117.168],
  "Point Loma": [32.727, -117.24],
  "Mission Beach": [32.781, -117.252],
  "North End": [42.365, -71.054],
  "Beacon Hill": [42.359, -71.068],
  "Back Bay": [42.35, -71.081],
  "South Congress": [30.249, -97.75],
  Zilker: [30.262, -97.769],
  "East Austin": [30.263, -97.723],
  Kamata: [35.562, 139.716],
  Shinagawa: [35.628, 139.739],
  Asakusa: [35.712, 139.797],
  Germantown: [36.177, -86.788],
  "The Gulch": [36.152, -86.784],
  "East Nashville": [36.178, -86.75],
  "Little Havana": [25.766, -80.219],
  Wynwood: [25.802, -80.199],
  "Coconut Grove": [25.728, -80.242],
} as const;

type SamplePick = [category: NewPick["category"], name: string, area: keyof typeof AREA_COORDINATES, note: string];

/** Invented places in real neighborhoods, by city ID, newest first. */
export const SAMPLE_PICKS: Record<string, SamplePick[]> = {
  "denver-den": [
    ["eat", "Juniper Noodle Bar", "LoDo", "Kitchen is open until midnight. Get the green chile ramen."],
    ["see", "Signal Tower Overlook", "Highland", "The whole Front Range at sunset. Free, ten minutes up."],
    ["do", "Two Creeks Bike Rental", "LoDo", "Flat, paved trail from the door. Go easy at this altitude."],
    ["eat", "Early Magpie Diner", "Capitol Hill", "Opens at 5. They wrap breakfast burritos for the van."],
    ["eat", "Tío Fermín Taquería", "Baker", "Three tacos and a horchata for less than an airport salad."],
    ["see", "Brick Kiln Mural Alley", "Five Points", "Four blocks of murals, repainted every fall."],
    ["do", "Cottonwood Run Club", "Washington Park", "Easy 5K around the lakes at 7 every morning. Just show up."],
    ["eat", "Sagebrush Grain & Greens", "Highland", "Bowls that still taste good two legs later."],
    ["see", "Prairie Glasshouse", "City Park", "Warm, humid and quiet. Just right after a day of cabin air."],
    ["do", "Timberline Sauna House", "Baker", "Day pass includes a towel. Weekday mornings are empty."],
    ["eat", "Ore Cart Pizza", "Five Points", "Seats a crew of eight and splits the check without a fuss."],
    ["see", "Narrow Gauge Map Room", "LoDo", "Old railroad and airmail charts. Allow an hour."],
    ["do", "Second Pitch Bouldering", "Capitol Hill", ""],
  ],
  "san-diego-san": [
    ["eat", "Marea Baja Fish Tacos", "Little Italy", "Sit on the roof and grade the landings on 27."],
    ["see", "Cormorant Bluff", "Point Loma", "Go at low tide for the pools. Bring a layer."],
    ["do", "Slack Tide Paddle Co.", "Mission Beach", "Calm on the bay side before 10."],
    ["eat", "Forno Piccolino", "Little Italy", "Espresso and focaccia from 6."],
  ],
  "boston-bos": [
    ["eat", "Nonna Ilaria's Counter", "North End", "Twelve stools, cash only. Worth the short line."],
    ["see", "Lamplighter Court", "Beacon Hill", "Best at dusk, when the gas lamps stand out."],
    ["do", "Basin Oar Boathouse", "Back Bay", "Kayaks by the hour, with lockers for your bag."],
  ],
  "austin-aus": [
    ["eat", "Post Oak & Pickle", "East Austin", "Brisket sells out by 2. Order ahead from the van."],
    ["see", "Grackle Neon Yard", "South Congress", "Old motel signs, all lit after dark."],
    ["do", "Limestone Bend Canoes", "Zilker", "Shady, slow water. Good even in August."],
  ],
  "tokyo-hnd": [
    ["eat", "Gyoza Tsubamekaze", "Kamata", "Picture menu, open until 3. Good when you can't sleep."],
    ["see", "Kosame Lantern Lane", "Asakusa", "You'll be awake at 5 anyway, and you'll have it to yourself."],
    ["do", "Minatoboshi Bathhouse", "Shinagawa", "The cure for 14 hours in the seat. Bring coins for a towel."],
    ["eat", "Kissa Yoakemae", "Shinagawa", "Thick toast and siphon coffee from 6:30."],
  ],
  "nashville-bna": [
    ["eat", "Miss Odetta's Hot Chicken", "Germantown", "Medium is plenty if you fly in the morning."],
    ["see", "Wax & Whistle Pressing Plant", "The Gulch", "Watch records being pressed. Tours on the hour."],
    ["do", "Tin Porch Songwriters' Round", "East Nashville", "The 6 pm show ends early enough for a dawn van."],
  ],
  "miami-mia": [
    ["eat", "Ventanita La Garza", "Little Havana", "One colada covers the whole crew."],
    ["see", "Mango Crate Gallery", "Wynwood", "Free, with strong air conditioning."],
    ["do", "Sea Grape Sailing Club", "Coconut Grove", "Two-hour bay sail, no experience needed."],
  ],
};

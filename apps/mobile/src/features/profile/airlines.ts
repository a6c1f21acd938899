export const CREW_ROLES = ["pilot", "fa"] as const;

export type CrewRole = (typeof CREW_ROLES)[number];

export const ROLE_LABELS: Record<CrewRole, string> = { pilot: "Pilot", fa: "Flight attendant" };

interface Airline {
  /** The IATA code. */
  code: string;
  name: string;
  /** A role is listed once the calendar format that it uses has passing fixtures. */
  supportedRoles: CrewRole[];
}

export const LAUNCH_AIRLINE_CODE = "DL";

export const AIRLINES: Airline[] = [
  { code: "DL", name: "Delta Air Lines", supportedRoles: ["pilot"] },
  { code: "AF", name: "Air France", supportedRoles: ["pilot"] },
  { code: "IX", name: "Air India Express", supportedRoles: ["pilot"] },
  { code: "AA", name: "American Airlines", supportedRoles: ["pilot"] },
  { code: "DE", name: "Condor", supportedRoles: ["pilot"] },
  { code: "U2", name: "easyJet", supportedRoles: ["pilot"] },
  { code: "EW", name: "Eurowings", supportedRoles: ["pilot"] },
  { code: "F9", name: "Frontier Airlines", supportedRoles: ["pilot"] },
  { code: "G7", name: "GoJet Airlines", supportedRoles: ["pilot"] },
  { code: "LH", name: "Lufthansa", supportedRoles: ["pilot"] },
  { code: "PD", name: "Porter Airlines", supportedRoles: ["pilot"] },
  { code: "QF", name: "Qantas", supportedRoles: ["pilot"] },
  { code: "OO", name: "SkyWest Airlines", supportedRoles: ["pilot"] },
  { code: "WN", name: "Southwest Airlines", supportedRoles: ["pilot"] },
  { code: "SY", name: "Sun Country Airlines", supportedRoles: ["pilot"] },
  { code: "XQ", name: "SunExpress", supportedRoles: ["pilot"] },
  { code: "LX", name: "SWISS", supportedRoles: ["pilot"] },
  { code: "AC", name: "Air Canada", supportedRoles: [] },
  { code: "AS", name: "Alaska Airlines", supportedRoles: [] },
  { code: "G4", name: "Allegiant Air", supportedRoles: [] },
  { code: "BA", name: "British Airways", supportedRoles: [] },
  { code: "EK", name: "Emirates", supportedRoles: [] },
  { code: "9E", name: "Endeavor Air", supportedRoles: [] },
  { code: "B6", name: "JetBlue", supportedRoles: [] },
  { code: "KL", name: "KLM", supportedRoles: [] },
  { code: "YX", name: "Republic Airways", supportedRoles: [] },
  { code: "UA", name: "United Airlines", supportedRoles: [] },
  { code: "WS", name: "WestJet", supportedRoles: [] },
];

export function findAirline(code: string): Airline | undefined {
  return AIRLINES.find((airline) => airline.code === code);
}

export function formatShortAirlineName(name: string): string {
  return name.replace(/ Air ?lines$/i, "");
}

/** "Delta · Pilot" */
export function formatCrewGroup({ airline, role }: { airline: string; role: CrewRole }): string {
  return `${formatShortAirlineName(findAirline(airline)?.name ?? airline)} · ${ROLE_LABELS[role]}`;
}

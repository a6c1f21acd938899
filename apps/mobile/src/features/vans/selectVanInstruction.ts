import type { Schemas } from "../../api/types";
import { normalizeHotelName } from "../hotels/hotelDetails";

type VanInstruction = Schemas["VanInstruction"];

/** Returns the hotel's entry for the user's airline and role, else its newest. `vans` must be sorted newest first. */
export function selectVanInstruction(
  vans: VanInstruction[],
  hotelName: string,
  { airline, role }: Pick<VanInstruction, "airline" | "role">,
): { van?: VanInstruction; isOwnGroup: boolean } {
  const normalizedName = normalizeHotelName(hotelName);
  const hotelVans = vans.filter((van) => normalizeHotelName(van.hotelName) === normalizedName);
  const groupVan = hotelVans.find((van) => van.airline === airline && van.role === role);
  return { van: groupVan ?? hotelVans[0], isOwnGroup: groupVan !== undefined };
}

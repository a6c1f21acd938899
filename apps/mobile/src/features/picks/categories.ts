import type { Schemas } from "../../api/types";
import type { IconName } from "../../design-system";

export type PickCategory = Schemas["PickCategory"];

export const PICK_CATEGORIES = ["eat", "see", "do"] as const satisfies PickCategory[];

export const CATEGORY_STYLES: Record<PickCategory, { label: string; icon: IconName }> = {
  eat: { label: "Eat", icon: "restaurant" },
  see: { label: "See", icon: "camera" },
  do: { label: "Do", icon: "walk" },
};

export const CATEGORY_OPTIONS = PICK_CATEGORIES.map((value) => ({ value, label: CATEGORY_STYLES[value].label }));

/** Fits a 100 × 100 box. */
export const CRESCENT_PATH = "M34 4 A48 48 0 1 0 96 66 A46 46 0 0 1 34 4 Z";

/** 36 units long, centered on the origin and pointing along the x axis. */
export const AIRPLANE_PATH =
  "M18 0 C18 -2 14 -3 11 -3 H5 L-5 -16 H-9 L-4 -3 H-11 L-15 -7 H-18 L-16 0 L-18 7 H-15 L-11 3 H-4 L-9 16 H-5 L5 3 H11 C14 3 18 2 18 0 Z";

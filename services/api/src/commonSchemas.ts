import { z } from "zod";

export const noContentSchema = z.undefined();

export const instantSchema = z.iso.datetime();

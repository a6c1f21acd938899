import { z } from "zod";

import { idSchema, instantSchema } from "../commonSchemas.ts";

const PAGE_SIZE = 50;
/** Sorts after every row. */
const FIRST_PAGE_POSITION = ["infinity", "ffffffff-ffff-ffff-ffff-ffffffffffff"];

const cursorPartsSchema = z.tuple([instantSchema.pipe(z.coerce.date()), idSchema]);

export const cursorSchema = z
  .string()
  .refine((cursor) => cursorPartsSchema.safeParse(cursor.split("_")).success, "Expected a page's nextCursor");

/** Returns the `created_at` and `id` that the rows of the requested page must sort before. */
export function parseCursor(cursor: string | undefined): (Date | string)[] {
  return cursor ? cursorPartsSchema.parse(cursor.split("_")) : FIRST_PAGE_POSITION;
}

/**
 * Returns SQL for the JSON text `{ [listName]: [...], nextCursor }`.
 * `itemsSql` must select `id` and `"createdAt"`, and sort by `created_at DESC, id DESC`.
 */
export function buildPageSql(listName: string, itemsSql: string): string {
  // With a constant LIMIT, the cached plan assumes an average city or room and sorts all of its rows.
  // A subquery makes the planner read the index in order, which is as fast for the largest one.
  return `
    SELECT json_build_object(
      '${listName}', coalesce(to_json(items[:${PAGE_SIZE}]), '[]'),
      'nextCursor', CASE
        WHEN cardinality(items) > ${PAGE_SIZE} THEN instants[${PAGE_SIZE}] || '_' || ids[${PAGE_SIZE}]
      END
    )::text
    FROM (
      SELECT array_agg(item) AS items, array_agg("createdAt") AS instants, array_agg(id) AS ids
      FROM (${itemsSql} LIMIT (SELECT ${PAGE_SIZE + 1})) AS item
    ) AS page`;
}

import { DateTime } from "luxon";
import { createHash } from "node:crypto";
import type { Pool } from "pg";

import type { Database } from "../../src/db/pool.ts";
import { withTransaction } from "../../src/db/withTransaction.ts";
import { DAY_MS, MINUTE_MS } from "../../src/durations.ts";
import { claimCrewId, upsertAccount } from "../../src/modules/accounts/queries.ts";
import type { Author } from "../../src/modules/accounts/sessions.ts";
import { insertMessage } from "../../src/modules/chat/queries.ts";
import { upsertHotelDetails } from "../../src/modules/hotels/queries.ts";
import { upsertPick } from "../../src/modules/picks/queries.ts";
import { upsertVanInstruction } from "../../src/modules/vans/queries.ts";
import { SAMPLE_CONVERSATIONS } from "./sampleConversations.ts";
import { SAMPLE_HOTELS } from "./sampleHotels.ts";
import { AREA_COORDINATES, SAMPLE_PICKS } from "./samplePicks.ts";

const AUTHOR_COUNT = 5;
const ROOM_DAY_OFFSETS = [-1, 0, 1, 2, 3];

/** Returns 32 hexadecimal digits, which PostgreSQL accepts as a UUID. */
function deriveId(key: string): string {
  return createHash("sha256").update(key).digest("hex").slice(0, 32);
}

function deriveCrewId(authorIndex: number): string {
  return `crew_${deriveId(`author-${authorIndex % AUTHOR_COUNT}`).slice(0, 10)}`;
}

async function upsertAuthor(database: Database, authorIndex: number): Promise<Author> {
  const crewId = deriveCrewId(authorIndex);
  const { id: accountId } = await upsertAccount(database, Buffer.from(crewId));
  await claimCrewId(database, crewId, accountId);
  return { accountId, crewId };
}

async function seedPicks(database: Database, now: Date): Promise<void> {
  for (const [city, picks] of Object.entries(SAMPLE_PICKS)) {
    for (const [index, [category, name, area, note]] of picks.entries()) {
      const { crewId } = await upsertAuthor(database, index);
      const [lat, lon] = AREA_COORDINATES[area];
      const pick = { id: deriveId(name), city, category, name, note, area, lat, lon };
      await upsertPick(database, crewId, pick, new Date(now.getTime() - (2 + 3 * index) * DAY_MS));
    }
  }
}

async function seedHotels(database: Database, now: Date): Promise<void> {
  for (const [index, { vanTexts, ...hotel }] of SAMPLE_HOTELS.entries()) {
    const author = await upsertAuthor(database, index);
    const updatedAt = new Date(now.getTime() - (12 + 5 * index) * DAY_MS);
    await upsertHotelDetails(database, author, hotel, updatedAt);

    for (const [airline, text] of Object.entries(vanTexts)) {
      const van = { city: hotel.city, hotelName: hotel.name, airline, role: "pilot", text } as const;
      await upsertVanInstruction(database, author, van, updatedAt);
    }
  }
}

async function seedConversations(database: Database, now: Date): Promise<void> {
  for (const { city, timeZone, messages } of SAMPLE_CONVERSATIONS) {
    const today = DateTime.fromJSDate(now, { zone: timeZone });
    const roomIds = ROOM_DAY_OFFSETS.map((days) => `${city}_${today.plus({ days }).toISODate({ format: "basic" })}`);

    for (const [index, [authorIndex, text]] of messages.entries()) {
      const { crewId } = await upsertAuthor(database, authorIndex);
      const createdAt = new Date(now.getTime() - (45 - 6 * index) * MINUTE_MS);
      for (const roomId of roomIds) {
        await insertMessage(database, crewId, { id: deriveId(`${roomId}-${index}`), roomId, text }, createdAt);
      }
    }
  }
}

/** Adds the sample picks and hotels once, and a conversation to each sample room around `now` that lacks it. */
export async function seedDatabase(pool: Pool, now: Date): Promise<void> {
  await withTransaction(pool, async (client) => {
    const { rowCount } = await client.query("SELECT FROM crew_ids WHERE crew_id = $1", [deriveCrewId(0)]);
    if (rowCount === 0) {
      await seedPicks(client, now);
      await seedHotels(client, now);
    }
    await seedConversations(client, now);
  });
}

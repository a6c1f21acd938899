import { findTitleLeg } from "../parseTitle";
import { matchGroups } from "../patterns";
import type { NormalizedEvent, Row } from "../rows";

const SEQUENCE_PATTERN = /^SEQ:(?<pairingId>\w+)/m;

/**
 * APA Calendar Sync (American), one event per leg. The sequence number is the pairing ID.
 *
 *     AA 2204 (DH) MIA-DFW  (08:00L - 10:15L)
 *     SEQ: 30418.
 */
export function extractApaCalendarSync(event: NormalizedEvent): Row[] {
  const sequence = matchGroups(SEQUENCE_PATTERN, event.notes);
  const row = sequence && findTitleLeg(event);
  return row ? [{ ...row, pairingId: sequence.pairingId }] : [];
}

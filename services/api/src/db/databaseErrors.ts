import { DatabaseError } from "pg";

// SQLSTATE classes 08 (connection), 40 (deadlock), 53 (resources) and 57 (shutdown, timeout), and network errors.
const TRANSIENT_CODE_PATTERN = /^(08|40|53|57|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|ENETUNREACH)/;
// pg reports these conditions without a code.
const TRANSIENT_MESSAGE_PATTERN =
  /Connection terminated|timeout exceeded when trying to connect|not queryable|Query read timeout/;

/** Returns true if `error` means that PostgreSQL is unavailable, so that the same request can succeed later. */
export function isTransientError(error: { code?: string; message: string }): boolean {
  return TRANSIENT_CODE_PATTERN.test(error.code ?? "") || TRANSIENT_MESSAGE_PATTERN.test(error.message);
}

/** Returns true if a write failed because its account was deleted after the session lookup. */
export function isDeletedAccountError(error: Error): boolean {
  return error instanceof DatabaseError && /_(account|crew)_id_fkey$/.test(error.constraint ?? "");
}

// SQLSTATE classes 08 (connection), 53 (resources) and 57 (shutdown, timeout), and Node's socket errors.
const ERROR_CODE_PATTERN = /^(08|53|57|ECONN|EPIPE|ETIMEDOUT)/;
// pg reports these conditions without a code.
const ERROR_MESSAGE_PATTERN =
  /Connection terminated|timeout exceeded when trying to connect|not queryable|Query read timeout/;

/** Returns true if `error` means that PostgreSQL is unavailable, so that the same request can succeed later. */
export function isConnectionError(error: { code?: string; message: string }): boolean {
  return ERROR_CODE_PATTERN.test(error.code ?? "") || ERROR_MESSAGE_PATTERN.test(error.message);
}

const NETWORK_ERROR_CODE = /^E(CONNREFUSED|CONNRESET|NOTFOUND|TIMEDOUT|PIPE|AI_AGAIN|HOSTUNREACH)$/;
// SQLSTATE: connection exception, failed authorization, missing database, no free slot, shutdown.
const UNAVAILABLE_SQL_STATE = /^(08...|28...|3D000|53300|57P0[123])$/;
// node-postgres gives these errors no code.
const CONNECTION_MESSAGE =
  /Connection terminated|timeout exceeded when trying to connect|not queryable|^SASL/;

/** Drizzle wraps the driver's error in one whose message lists the query's parameters. */
export function getRootCause(error: unknown): unknown {
  return error instanceof Error && error.cause !== undefined ? getRootCause(error.cause) : error;
}

export function getErrorCode(error: unknown): string {
  const cause = getRootCause(error);
  return cause instanceof Error && 'code' in cause ? String(cause.code) : '';
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = getRootCause(error);
  const code = getErrorCode(error);
  return (
    NETWORK_ERROR_CODE.test(code) ||
    UNAVAILABLE_SQL_STATE.test(code) ||
    (cause instanceof Error && CONNECTION_MESSAGE.test(cause.message))
  );
}

import type { JsonValue } from '../domain/appraisal';

interface CatalogEntry<Details> {
  status: number;
  formatMessage: (details: Details) => string;
}

function defineError<Details extends Record<string, JsonValue> = Record<string, never>>(
  status: number,
  formatMessage: (details: Details) => string,
): CatalogEntry<Details> {
  return { status, formatMessage };
}

/** Every error that the API returns. Clients translate `code`; `message` is for developers. */
const ERROR_CATALOG = {
  invalid_request: defineError<{ issues: { path: string; message: string }[] }>(400, ({ issues }) =>
    issues.map((issue) => `${issue.path}: ${issue.message}`).join('; '),
  ),
  malformed_request: defineError(400, () => 'The request URL or body cannot be parsed.'),
  nesting_too_deep: defineError<{ maxDepth: number }>(
    400,
    ({ maxDepth }) => `The JSON body nests deeper than maxDepth ${maxDepth}.`,
  ),
  invalid_credentials: defineError(401, () => 'The email or password is incorrect.'),
  invalid_token: defineError(401, () => 'The token is missing, expired or revoked.'),
  forbidden: defineError<{ role: string }>(
    403,
    ({ role }) => `Role ${role} cannot call this route.`,
  ),
  incorrect_password: defineError(403, () => 'currentPassword is incorrect.'),
  not_found: defineError<{ resource: string }>(404, ({ resource }) => `No such ${resource}.`),
  body_too_large: defineError<{ maxBytes: number }>(
    413,
    ({ maxBytes }) => `The request body exceeds maxBytes ${maxBytes}.`,
  ),
  file_too_large: defineError<{ sizeBytes: number; maxBytes: number }>(
    413,
    ({ sizeBytes, maxBytes }) =>
      `The file has ${sizeBytes} bytes; the limit is ${maxBytes / 2 ** 20} MB (${maxBytes} bytes).`,
  ),
  file_empty: defineError(422, () => 'The file has 0 bytes.'),
  file_truncated: defineError(422, () => 'The file ends before the end marker of its format.'),
  unsupported_file_type: defineError(
    415,
    () => 'The content must be JPEG or PNG, or PDF when entity is document.',
  ),
  part_hash_mismatch: defineError<{ actualSha256: string }>(
    422,
    ({ actualSha256 }) => `sha256 differs from the digest of the received bytes, ${actualSha256}.`,
  ),
  part_out_of_order: defineError<{ byteOffset: number; receivedBytes: number }>(
    409,
    ({ byteOffset, receivedBytes }) =>
      `byteOffset ${byteOffset} exceeds receivedBytes ${receivedBytes}.`,
  ),
  file_conflict: defineError<{ entityId: string }>(
    409,
    ({ entityId }) => `A different file is stored for entityId ${entityId}.`,
  ),
  range_not_satisfiable: defineError<{ totalBytes: number }>(
    416,
    ({ totalBytes }) => `The Range header starts beyond totalBytes ${totalBytes}.`,
  ),
  image_unreadable: defineError<{ reason: string }>(
    422,
    ({ reason }) => `The image cannot be decoded: ${reason}`,
  ),
  rate_limited: defineError<{ retryAfterSeconds: number }>(
    429,
    ({ retryAfterSeconds }) => `Too many attempts. Retry after ${retryAfterSeconds} seconds.`,
  ),
  internal_error: defineError(500, () => 'The server failed. Its log has the X-Request-Id value.'),
  database_unavailable: defineError(503, () => 'The database is unavailable.'),
};

type ErrorCode = keyof typeof ERROR_CATALOG;
type ErrorDetails = {
  [Code in ErrorCode]: Parameters<(typeof ERROR_CATALOG)[Code]['formatMessage']>[0];
};

const catalog: { [Code in ErrorCode]: CatalogEntry<ErrorDetails[Code]> } = ERROR_CATALOG;

export const ERROR_CODES = Object.keys(ERROR_CATALOG);

export class ApiError<Code extends ErrorCode = ErrorCode> extends Error {
  readonly status: number;

  constructor(
    readonly code: Code,
    readonly details: ErrorDetails[Code],
  ) {
    super(catalog[code].formatMessage(details));
    this.status = catalog[code].status;
  }
}

import { z } from 'zod';

export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_import: 400,
  unauthenticated: 401,
  /** The token belongs to a deleted account, so the app erases its local data. */
  account_deleted: 401,
  /** A staff member lacks the role, or the request comes from another origin. */
  forbidden: 403,
  not_found: 404,
  id_conflict: 409,
  cursor_expired: 410,
  payload_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
  /** Raised by the client when a request fails or times out without a response. */
  network_unavailable: 503,
  /** Raised by the client when a check shows that a request without a response had no effect. */
  change_not_applied: 503,

  invalid_phone: 400,
  invalid_code: 400,
  too_many_attempts: 429,
  too_many_codes: 429,
  invalid_birth_date: 400,
  contact_unchanged: 400,
  reviewer_account: 409,

  slot_unavailable: 409,
  appointment_overlap: 409,
  cancellation_closed: 409,
  waitlist_closed: 409,

  appointment_limit: 409,
  doctor_appointment_limit: 409,
  waitlist_limit: 409,
  unpaid_request_limit: 409,
  added_relative_limit: 409,
  listed_relative_limit: 409,
  storage_limit: 409,

  guardian_not_allowed: 400,
  guardian_declaration_required: 400,
  relative_email_is_own: 400,
  duplicate_profile: 409,
  implausible_relation: 400,
  own_consent_required: 409,

  empty_file: 400,
  document_read_only: 409,
  document_in_use: 409,
  file_too_large: 413,
  unsupported_file_type: 415,
  storage_unavailable: 503,

  clinical_item_read_only: 409,
  clinical_item_limit: 409,
  medication_not_active: 409,

  invalid_preferred_date: 400,
  invalid_arrival: 400,
  address_not_served: 409,
  catalogue_item_unavailable: 409,
  price_changed: 409,
  follow_up_changed: 409,
  follow_up_ordered: 409,
  patient_not_linked: 409,
  invalid_status_transition: 409,
  payment_unavailable: 503,

  questions_not_accepted: 409,
  conversation_limit: 409,
  conversation_closed: 409,
  conversation_unreachable: 409,
  message_limit: 409,
  attachment_not_found: 404,

  call_not_open: 409,
  call_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

const errorCodes = Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ErrorCode[];

export const inputErrorKindSchema = z.enum([
  'missingValue',
  'invalidValue',
  'outOfRange',
  'invalidBoolean',
  'invalidNumber',
  'exponentNotation',
  'invalidDate',
  'invalidTime',
  'clockChange',
  'formulaError',
  'duplicate',
  'unknownRecord',
  'otherPatient',
  'recordInUse',
  'slotOverlap',
  'conflict',
]);
export type InputErrorKind = z.infer<typeof inputErrorKindSchema>;

export const inputErrorSchema = z.object({
  row: z.int().optional().describe('Spreadsheet row number, or 1-based index in `items`.'),
  field: z.string(),
  message: z.string(),
});
/** Only a dry run's report returns `kind`. */
export type InputError = z.infer<typeof inputErrorSchema> & { kind?: InputErrorKind };

export const errorResponseSchema = z.object({
  code: z.enum(errorCodes),
  message: z.string(),
  errors: z.array(inputErrorSchema).optional(),
});

/** `message` is for developers. The app selects the text that users see by `code`. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly errors: InputError[] | undefined;

  constructor(code: ErrorCode, message: string, errors?: InputError[]) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.errors = errors;
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** True for a network failure, a timeout or a 5xx response: the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  return error instanceof ApiError && HTTP_STATUS_BY_ERROR_CODE[error.code] >= 500;
}

/** Also true for a rate limit, which refuses a request before the server reads any record. */
export function isRetryableError(error: unknown): boolean {
  return isTransientError(error) || hasErrorCode(error, 'rate_limited');
}

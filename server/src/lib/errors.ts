import { z } from 'zod';

const STATUS_BY_ERROR_CODE = {
  validation_failed: 400,
  invalid_sign_in_code: 400,
  invalid_image: 400,
  invalid_clip: 400,
  clip_too_long: 400,
  invalid_purchase: 400,
  unauthenticated: 401,
  forbidden: 403,
  profile_incomplete: 403,
  admin_required: 403,
  host_required: 403,
  pro_required: 403,
  removed_from_squad: 403,
  user_unavailable: 403,
  not_found: 404,
  invalid_invite_code: 404,
  conflict: 409,
  id_in_use: 409,
  handle_taken: 409,
  edit_window_expired: 409,
  event_limit_reached: 409,
  friend_limit_reached: 409,
  squad_full: 409,
  last_admin: 409,
  rsvp_closed: 409,
  run_not_scheduled: 409,
  season_already_active: 409,
  season_ended: 409,
  highlight_limit_reached: 409,
  pin_limit_reached: 409,
  purchase_in_use: 409,
  game_deleted: 410,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
  store_unavailable: 503,
  storage_full: 507,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

const errorCodeSchema = z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]).meta({ id: 'ErrorCode' });

export const errorResponseSchema = z
  .object({
    code: errorCodeSchema,
    message: z.string().describe('For developers. Clients choose the text that users see from `code`.'),
    fieldErrors: z.record(z.string(), z.string()).optional().describe('A message by dotted field path.'),
  })
  .meta({ id: 'ErrorResponse' });

export class ApiError extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly fieldErrors?: Record<string, string>,
  ) {
    super(message);
    this.statusCode = STATUS_BY_ERROR_CODE[code];
  }
}

/** Also the answer for a resource that exists and that the user may not see. */
export function createNotFoundError(resourceName: string, id: string): ApiError {
  return new ApiError('not_found', `${resourceName} ${id} was not found`);
}

export function createFieldError(fieldPath: string, message: string, code: ErrorCode = 'validation_failed'): ApiError {
  return new ApiError(code, `${fieldPath}: ${message}`, { [fieldPath]: message });
}

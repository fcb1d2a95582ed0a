import type { ErrorDetails } from "../errors";
import { LIMITS } from "../limits";

interface CatalogEntry {
  readonly status: number;
  readonly message: string | ((details: ErrorDetails) => string);
}

function defineError(
  status: number,
  message: CatalogEntry["message"],
): CatalogEntry {
  return { status, message };
}

export const ERROR_CATALOG = {
  unreachable: defineError(
    0,
    "We couldn't reach Solewright. Check your connection and try again.",
  ),
  download_failed: defineError(
    0,
    "That file didn't download. Check your connection and free space, then try again.",
  ),
  malformed_request: defineError(
    400,
    "That request couldn't be read. Please try again.",
  ),
  unauthenticated: defineError(401, "Please sign in again."),
  code_invalid: defineError(
    401,
    "That code isn't right. Check the newest e-mail and try again.",
  ),
  code_expired: defineError(401, "That code has expired. Ask for a new one."),
  https_required: defineError(
    403,
    "This server only accepts encrypted (HTTPS) connections.",
  ),
  forbidden: defineError(403, "Your account isn't allowed to do that."),
  clinic_required: defineError(403, "Set up or join a clinic first."),
  owner_required: defineError(403, "Only the team's owner can do that."),
  transition_forbidden: defineError(
    403,
    "Only the lab can make that change to this order.",
  ),
  not_author: defineError(403, "Only its author can delete a follow-up."),
  delete_window_closed: defineError(
    403,
    "A follow-up can only be deleted in its first 10 minutes.",
  ),
  not_found: defineError(
    404,
    "We couldn't find that. It may have been removed.",
  ),
  order_not_found: defineError(404, "We couldn't find that order."),
  patient_not_found: defineError(
    404,
    "That patient is no longer on your list.",
  ),
  invitation_not_found: defineError(
    404,
    "That invitation has expired or was withdrawn. Ask for a new one.",
  ),
  id_conflict: defineError(
    409,
    "Something different was already saved under this id.",
  ),
  already_in_team: defineError(409, "This account already belongs to a team."),
  already_member: defineError(409, "That person is already in your team."),
  has_direct_orders: defineError(
    409,
    "This account has its own orders. Ask to be invited at another e-mail address.",
  ),
  owner_must_transfer: defineError(
    409,
    "Make a colleague the owner before you leave.",
  ),
  patient_has_orders: defineError(
    409,
    "This patient has submitted orders, so their record has to stay.",
  ),
  patient_has_draft: defineError(
    409,
    ({ colleagueName = "A colleague" }) =>
      `${colleagueName} has a draft for this patient. Ask them to submit or delete it first.`,
  ),
  draft_limit: defineError(
    409,
    `You have ${LIMITS.draftsPerUser} drafts. Submit or delete one first.`,
  ),
  prescription_text_limit: defineError(
    409,
    `A clinic can save ${LIMITS.prescriptionTextsPerClinic} texts. Remove one first.`,
  ),
  draft_out_of_sync: defineError(
    409,
    "The latest changes haven't reached the lab yet. Please try again.",
  ),
  order_submitted: defineError(
    409,
    "This order has been submitted and can no longer be changed.",
  ),
  order_not_submitted: defineError(409, "Submit the order first."),
  status_changed: defineError(
    409,
    "Someone else has just changed this order's status.",
  ),
  transition_illegal: defineError(
    409,
    "The order can't move to that status from where it is now.",
  ),
  file_limit: defineError(
    409,
    `An order holds at most ${LIMITS.filesPerOrder} files, follow-ups included.`,
  ),
  media_missing: defineError(
    409,
    "A photo hasn't been uploaded yet. Please try again.",
  ),
  media_attached: defineError(
    409,
    "This file is part of a placed order and has to stay.",
  ),
  follow_up_deleted: defineError(409, "This follow-up was deleted."),
  file_too_large: defineError(413, "That file is larger than 15 MB."),
  image_too_large: defineError(
    413,
    `That picture has more than ${LIMITS.imagePixels / 1e6} megapixels.`,
  ),
  body_too_large: defineError(
    413,
    "That is more than the server accepts in one request.",
  ),
  file_empty: defineError(415, "That file is empty."),
  file_damaged: defineError(415, "That picture is damaged or incomplete."),
  file_unsupported: defineError(
    415,
    "That file isn't a picture we can read. Use a JPEG or PNG.",
  ),
  pdf_not_allowed: defineError(
    415,
    "A PDF can only be added as the pressure scan.",
  ),
  invalid: defineError(422, "Some details are missing or not valid."),
  role_required: defineError(422, "Choose how you will use Solewright."),
  rate_limited: defineError(
    429,
    ({ retryAfterSeconds = 60 }) =>
      `Too many attempts. Try again in ${Math.ceil(retryAfterSeconds / 60)} min.`,
  ),
  internal: defineError(
    500,
    "Something went wrong on our side. Please try again.",
  ),
  unavailable: defineError(
    503,
    "Solewright is unavailable for a moment. Please try again.",
  ),
  mail_unavailable: defineError(
    503,
    "We couldn't send the e-mail. Check the address and try again.",
  ),
  storage_full: defineError(
    507,
    "The lab's server has no room for this file right now. Try again later.",
  ),
};

export type ErrorCode = keyof typeof ERROR_CATALOG;

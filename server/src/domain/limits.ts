export const MAX_FILE_BYTES = 20 * 1024 * 1024;
export const FILE_PART_BYTES = 512 * 1024;

export const MAX_PHOTO_COUNT = 300;
export const MAX_DOCUMENT_COUNT = 50;
export const MAX_VISIT_COUNT = 50;

export const MAX_REQUEST_BODY_BYTES = 2 * 1024 * 1024;
export const MAX_JSON_DEPTH = 16;
export const MAX_BATCH_CHANGE_COUNT = 50;
export const MAX_BATCH_RECORD_COUNT = 200;

/** Length of one field's value as JSON. */
export const MAX_FORM_VALUE_LENGTH = 50_000;
export const MAX_SHORT_TEXT_LENGTH = 255;
export const MAX_NOTE_LENGTH = 4000;

export const MIN_RETURN_COMMENT_LENGTH = 10;
export const MIN_PHOTO_COUNT = 6;
export const MIN_VISIT_DURATION_MIN = 5;
export const MAX_VISIT_DURATION_MIN = 24 * 60;

/** A less accurate reading is accepted with a warning. */
export const MAX_GPS_ACCURACY_M = 50;

export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 200;

export const PAGE_SIZE = 20;
export const MAX_WORKING_SET_DELIVERED_COUNT = 10_000;

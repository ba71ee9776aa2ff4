import { MINUTE_MS } from '../common/time';

export const MAX_PARSE_TIME_MS = 4 * MINUTE_MS;

export const MAX_FILE_MEGABYTES = 20;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

/** The total size of the parts of an xlsx or docx file, which is a zip archive. */
export const MAX_UNPACKED_MEGABYTES = 100;
export const MAX_UNPACKED_BYTES = MAX_UNPACKED_MEGABYTES * 1024 * 1024;

/** Rows of a table, or questions of a document. */
export const MAX_RECORD_COUNT = 50_000;

/** Checked before a table is parsed, so it leaves room for titles and headers. */
export const MAX_RAW_ROW_COUNT = MAX_RECORD_COUNT + 100;

/** At three bytes a character, this fits the API's 1 MB limit on JSON bodies. */
export const MAX_PASTED_LENGTH = 300_000;

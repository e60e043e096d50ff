export const MAX_CSV_MEGABYTES = 5;
export const MAX_CSV_BYTES = MAX_CSV_MEGABYTES * 1024 * 1024;
export const MAX_CSV_ROWS = 10_000;

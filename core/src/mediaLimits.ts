const MEGABYTE = 1024 * 1024;

export const MAX_PHOTO_BYTES = 10 * MEGABYTE;
export const MAX_PHOTO_PIXELS = 64_000_000;
export const MAX_VIDEO_BYTES = 100 * MEGABYTE;
export const MAX_VIDEO_SECONDS = 60;
export const STORAGE_ALLOWANCE_BYTES = 1000 * MEGABYTE;
export const UNUSED_UPLOAD_DAYS = 7;

/** A camera that stops at the limit overshoots it by a few frames. */
export const isVideoTooLong = (seconds: number): boolean => Math.round(seconds) > MAX_VIDEO_SECONDS;

const MEGABYTE = 1024 * 1024;

export const MAX_PHOTO_BYTES = 10 * MEGABYTE;
export const MAX_PHOTO_PIXELS = 64_000_000;
export const MAX_VIDEO_BYTES = 100 * MEGABYTE;
export const MAX_VIDEO_SECONDS = 60;

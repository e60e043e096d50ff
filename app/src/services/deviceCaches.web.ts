/** A page has no say over the browser's own cache. */
export async function wipeDeviceCaches(): Promise<void> {}

/** The server's address, fixed when the phone app is built. */
export function apiOrigin(): string {
  const address = process.env.EXPO_PUBLIC_API_URL;
  if (!address) throw new Error("Set EXPO_PUBLIC_API_URL to the workshop server's address.");
  if (!__DEV__ && !address.startsWith('https://')) {
    throw new Error('A release build needs an https:// address in EXPO_PUBLIC_API_URL.');
  }
  return address.replace(/\/$/, '');
}

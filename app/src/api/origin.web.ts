/** The server serves the web build itself; only Expo's dev server runs beside it. */
export function apiOrigin(): string {
  return (__DEV__ && process.env.EXPO_PUBLIC_API_URL) || window.location.origin;
}

import { Linking, Platform } from 'react-native';

/** Resolves to false when no app takes the address, as on a tablet that cannot call. */
function open(url: string): Promise<boolean> {
  return Linking.openURL(url).then(
    () => true,
    () => false,
  );
}

export function openPhone(number: string): Promise<boolean> {
  return open(`tel:${number.replace(/[^\d+]/g, '')}`);
}

export function openDirections(address: string): Promise<boolean> {
  const place = encodeURIComponent(address);
  return open(
    Platform.select({
      ios: `maps://?daddr=${place}`,
      android: `geo:0,0?q=${place}`,
      default: `https://www.google.com/maps/dir/?api=1&destination=${place}`,
    }),
  );
}

/** A page cannot open the browser's site settings. */
export const canOpenSettings = Platform.OS !== 'web';

export function openSettings(): void {
  if (canOpenSettings) void Linking.openSettings();
}

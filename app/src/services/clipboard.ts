import { setStringAsync } from 'expo-clipboard';

/** Resolves to false where a browser withholds the clipboard. */
export function copyText(text: string): Promise<boolean> {
  return setStringAsync(text);
}

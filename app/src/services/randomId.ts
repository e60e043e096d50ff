import { getRandomValues } from 'expo-crypto';

/** 128 random bits. Browsers withhold `randomUUID` from a demo served over plain HTTP. */
export function randomId(): string {
  return getRandomValues(new Uint32Array(4)).join('-');
}

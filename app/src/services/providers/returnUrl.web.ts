import { WEB_RETURN_PATH } from '@tuning/core/signInReturn';
import { maybeCompleteAuthSession } from 'expo-web-browser';

export function returnUrl(): string {
  return window.location.origin + WEB_RETURN_PATH;
}

/** In the sign-in popup, hands the result to the window that opened it, and is true. */
export function closeSignInPopup(): boolean {
  return maybeCompleteAuthSession().type === 'success';
}

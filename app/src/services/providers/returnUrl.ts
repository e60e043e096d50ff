import { PHONE_RETURN_URL } from '@tuning/core/signInReturn';

export function returnUrl(): string {
  return PHONE_RETURN_URL;
}

/** A phone closes its sign-in sheet by itself. */
export function closeSignInPopup(): boolean {
  return false;
}

import { t } from '../i18n';
import { ApiError } from './errors';

/** The server's address, fixed when the phone app is built. A bad one fails every call, and Welcome says why. */
export function apiOrigin(): string {
  const address = process.env.EXPO_PUBLIC_API_URL;
  if (!address || !(__DEV__ || address.startsWith('https://'))) {
    throw new ApiError({
      kind: 'network',
      message: t(`account.connection.${address ? 'notHttps' : 'noAddress'}`),
    });
  }
  return address.replace(/\/$/, '');
}

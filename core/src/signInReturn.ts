/** Where a provider sign-in hands back to the app. The server redirects to no other address. */
export const PHONE_RETURN_URL = 'tuningworkshop://signed-in';
export const WEB_RETURN_PATH = '/app/signed-in';

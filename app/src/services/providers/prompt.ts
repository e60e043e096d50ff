import type { AuthRequest } from 'expo-auth-session';

/** Shows the sign-in page. Resolves to what it hands back, or to null when the user backs out. */
export async function prompt(
  request: AuthRequest,
  authorizationEndpoint: string,
): Promise<Record<string, string> | null> {
  const result = await request.promptAsync({ authorizationEndpoint });
  if (result.type === 'success') return result.params;
  if (result.type === 'error' && result.error?.code !== 'access_denied') {
    throw result.error ?? new Error('The provider refused the sign-in.');
  }
  return null;
}

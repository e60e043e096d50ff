import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { ProviderOffer } from '@tuning/core/api/providers';
import { Platform } from 'react-native';
import { call } from '../../api/client';
import type { ApiError } from '../../api/errors';
import { signInWithProvider } from '../../api/providerSignIn';
import { startSession } from '../../store/session';

export function useProviderOffers(): UseQueryResult<ProviderOffer[]> {
  const platform = Platform.OS === 'ios' || Platform.OS === 'android' ? Platform.OS : 'web';
  return useQuery({
    queryKey: ['providers'],
    queryFn: async () => (await call('GET /auth/providers', { query: { platform } })).offers,
    meta: { persist: false },
  });
}

export function useProviderSignIn(
  onEmailNeeded: (linkNonce: string) => void,
): UseMutationResult<void, ApiError, ProviderOffer> {
  return useMutation({
    mutationFn: async (offer) => {
      const outcome = await signInWithProvider(offer);
      if ('session' in outcome) await startSession(outcome.session);
      if ('linkNonce' in outcome) onEmailNeeded(outcome.linkNonce);
    },
  });
}

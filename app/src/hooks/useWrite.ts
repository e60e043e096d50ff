import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { RouteKey, RouteResponse } from '@tuning/core/api/routes';
import type { CallInput } from '../api/client';
import { hasStatus, type ApiError } from '../api/errors';
import { refreshQueries } from '../api/queryClient';
import { sendOnce } from '../api/writes';

export type Write<K extends RouteKey> = UseMutationResult<RouteResponse<K>, ApiError, CallInput<K>>;

interface WriteOptions<K extends RouteKey> {
  onSuccess?: (answer: RouteResponse<K>, input: CallInput<K>) => unknown;
  onError?: (error: ApiError, input: CallInput<K>) => unknown;
}

/**
 * A write that takes effect once however often it is sent again. Every query is refreshed when it
 * succeeds, and when a conflict shows that the screen was out of date.
 */
export function useWrite<K extends RouteKey>(
  route: K,
  { onSuccess, onError }: WriteOptions<K> = {},
): Write<K> {
  return useMutation({
    mutationFn: (input: CallInput<K>) => sendOnce<RouteResponse<K>>(route, input),
    onSuccess,
    onError,
    onSettled: (_answer, error) => {
      if (!error || hasStatus(error, 409)) refreshQueries();
    },
  });
}

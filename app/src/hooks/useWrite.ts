import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { RouteKey, RouteResponse } from '@tuning/core/api/routes';
import { useState } from 'react';
import { request, type CallInput } from '../api/client';
import { hasStatus, type ApiError } from '../api/errors';
import { refreshQueries } from '../api/queryClient';
import { sendOnce } from '../api/writes';

export type Write<K extends RouteKey> = UseMutationResult<RouteResponse<K>, ApiError, CallInput<K>>;

interface WriteOptions<K extends RouteKey> {
  /** For a write whose draft is stored, and so knows for itself whether this is another try. */
  idempotencyKey?: () => string | undefined;
  onSuccess?: (answer: RouteResponse<K>, input: CallInput<K>) => unknown;
  onError?: (error: ApiError, input: CallInput<K>) => unknown;
}

/**
 * A write that takes effect once however often it is sent again. Every query is refreshed when it
 * succeeds, and when a conflict shows that the screen was out of date.
 */
export function useWrite<K extends RouteKey>(
  route: K,
  { idempotencyKey, onSuccess, onError }: WriteOptions<K> = {},
): Write<K> {
  const [openedAt] = useState(Date.now);
  return useMutation({
    mutationFn: (input: CallInput<K>) =>
      idempotencyKey
        ? request<RouteResponse<K>>(route, input, { idempotencyKey: idempotencyKey() })
        : sendOnce<RouteResponse<K>>(route, input, openedAt),
    onSuccess,
    onError,
    onSettled: (_answer, error) => {
      if (!error || hasStatus(error, 409)) refreshQueries();
    },
  });
}

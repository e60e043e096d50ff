import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { call } from '../../api/client';
import type { ApiError } from '../../api/errors';
import { endSession } from '../../store/session';

/** It needs no idempotency key: sent again after a lost answer, it gets a 401, which signs out too. */
export function useDeleteAccount(onDeleted: () => void): UseMutationResult<void, ApiError, void> {
  return useMutation({
    mutationFn: async () => {
      await call('DELETE /me');
      await endSession();
    },
    onSuccess: onDeleted,
  });
}

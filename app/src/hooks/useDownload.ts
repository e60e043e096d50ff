import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { RouteKey } from '@tuning/core/api/routes';
import type { CallInput } from '../api/client';
import { downloadAndShare } from '../api/download';
import type { ApiError } from '../api/errors';
import type { FileKind } from '../services/fileTypes';

/** Downloads a route's file and shares it as `name`, which takes no extension. */
export function useDownload<K extends RouteKey>(
  route: K,
  kind: FileKind,
): UseMutationResult<void, ApiError, CallInput<K> & { name: string }> {
  return useMutation({ mutationFn: (input) => downloadAndShare(route, input, { name: input.name, kind }) });
}

import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { BookImport, DateOrder } from '@tuning/core/api/serviceBook';
import { call } from '../../api/client';
import type { ApiError } from '../../api/errors';
import type { LocalFile } from '../../services/localFile';

export interface ChosenFile {
  file: LocalFile;
  dateOrder?: DateOrder;
}

/** What importing a file would do. Nothing is saved. */
export function useImportPreview(id: string): UseMutationResult<BookImport, ApiError, ChosenFile> {
  return useMutation({
    mutationFn: ({ file, dateOrder }: ChosenFile) =>
      call('POST /cars/:id/service-book/import', {
        params: { id },
        query: { preview: true, dateOrder },
        files: { file },
      }),
  });
}

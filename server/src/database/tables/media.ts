import type { Millis } from '../columns';

export const EXTENSIONS = ['jpg', 'png', 'mp4'] as const;

export interface UploadRow {
  id: string;
  ownerId: string;
  kind: 'photo' | 'video';
  extension: (typeof EXTENSIONS)[number];
  bytes: number;
  createdAt: Millis;
}

/** The column that names what a file is attached to. Deleting that record releases the file. */
export type Subject = 'carId' | 'bookingId' | 'quoteId' | 'jobId' | 'jobUpdateId' | 'entryId';

export interface MediaTables {
  uploads: UploadRow;
  attachments: { id: string; uploadId: string; position: number } & Record<Subject, string | null>;
}

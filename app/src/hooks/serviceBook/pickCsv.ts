import { MAX_CSV_BYTES, MAX_CSV_MEGABYTES } from '@tuning/core/csvLimits';
import { t } from '../../i18n';
import type { LocalFile } from '../../services/localFile';
import { pickDocument } from '../../services/pickDocument';
import { toast } from '../../store/toast';

/** Lets the user choose a file, and turns down one that the server would, before it is sent. */
export async function pickCsv(): Promise<LocalFile | null> {
  const file = await pickDocument();
  if ((file?.size ?? 0) <= MAX_CSV_BYTES) return file;
  toast(t('serviceBook.csvTooLarge', { megabytes: MAX_CSV_MEGABYTES }), { tone: 'bad' });
  return null;
}

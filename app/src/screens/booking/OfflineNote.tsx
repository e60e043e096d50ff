import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { useOnline } from '../../hooks/useOnline';
import { t } from '../../i18n';

export function OfflineNote(): ReactElement | null {
  return useOnline() ? null : <Notice tone="neutral" icon="plane" message={t('booking.offline')} />;
}

import { formatMoment } from '@tuning/core/format';
import type { ReactElement } from 'react';
import { LinkRow } from '../../components/LinkRow';
import { t } from '../../i18n';

/** A row for a Group. */
export function CancelDeadline({ at }: { at: string }): ReactElement {
  return (
    <LinkRow
      variant="row"
      icon="undo-alt"
      tone="good"
      title={t('booking.terms.cancelBefore', { time: formatMoment(at) })}
      subtitle={t('booking.terms.cancelHint')}
    />
  );
}

import { formatHours, formatMoment } from '@tuning/core/format';
import type { ReactElement } from 'react';
import { WorkshopTimeNote } from '../../components/booking/WorkshopTimeNote';
import { Group } from '../../components/Group';
import { LinkRow } from '../../components/LinkRow';
import { t } from '../../i18n';

interface BookingTermsProps {
  start: string;
  durationHours: number;
  readyBy: string | null;
  /** Left out once it has passed. */
  cancelDeadline: string | undefined;
}

/** When the car should be ready, and until when the booking can be changed. */
export function BookingTerms({
  start,
  durationHours,
  readyBy,
  cancelDeadline,
}: BookingTermsProps): ReactElement {
  const work = t('booking.terms.work', { hours: formatHours(durationHours) });
  return (
    <>
      <WorkshopTimeNote at={start} />
      <Group>
        <LinkRow
          variant="row"
          icon="flag-checkered"
          tone="info"
          title={readyBy ? t('booking.terms.readyBy', { time: formatMoment(readyBy) }) : work}
          subtitle={readyBy ? work : undefined}
        />
        {cancelDeadline && (
          <LinkRow
            variant="row"
            icon="undo-alt"
            tone="good"
            title={t('booking.terms.cancelBefore', { time: formatMoment(cancelDeadline) })}
            subtitle={t('booking.terms.cancelHint')}
          />
        )}
      </Group>
    </>
  );
}

import { formatMoment } from '@tuning/core/format';
import { readyBy } from '@tuning/core/openingHours';
import { leavesCancelNotice } from '@tuning/core/timeLimits';
import type { ReactElement } from 'react';
import { categoryIcons } from '../../../components/booking/looks';
import { WorkshopTimeNote } from '../../../components/booking/WorkshopTimeNote';
import { Group } from '../../../components/Group';
import { Hero } from '../../../components/Hero';
import { Notice } from '../../../components/Notice';
import { useServerNow } from '../../../hooks/booking/useServerNow';
import { useWorkshop } from '../../../hooks/useWorkshop';
import { t } from '../../../i18n';
import { CancelDeadline } from '../CancelDeadline';
import { estimateLines } from '../estimateLines';
import type { Order } from './order';
import { PriceCard } from './PriceCard';

export function SummaryStep({ order }: { order: Order }): ReactElement {
  const { service, car, slot, durationHours } = order;
  const workshop = useWorkshop().data;
  const ready = workshop ? readyBy(slot.start, durationHours, workshop) : null;
  const changeable = leavesCancelNotice(Date.parse(slot.start), useServerNow());
  return (
    <>
      <Hero
        icon={categoryIcons[service.category]}
        eyebrow={t('booking.terms.dropOffOf', { plate: car.plate })}
        title={formatMoment(slot.start)}
        subtitle={estimateLines(ready, durationHours).join('\n')}
      />
      <WorkshopTimeNote at={slot.start} />
      {changeable ? (
        <Group>
          <CancelDeadline at={slot.cancelDeadline} />
        </Group>
      ) : (
        <Notice icon="lock" title={t('booking.summary.finalTitle')} message={t('booking.summary.final')} />
      )}
      {service.requirements ? (
        <Notice tone="info" title={t('booking.summary.needs')} message={service.requirements} />
      ) : null}
      <PriceCard order={order} />
    </>
  );
}

import { formatMoment } from '@tuning/core/format';
import { readyBy } from '@tuning/core/openingHours';
import { leavesCancelNotice } from '@tuning/core/timeLimits';
import type { ReactElement } from 'react';
import { categoryIcons } from '../../../components/booking/looks';
import { Hero } from '../../../components/Hero';
import { Notice } from '../../../components/Notice';
import { useServerNow } from '../../../hooks/booking/useServerNow';
import { useWorkshop } from '../../../hooks/useWorkshop';
import { t } from '../../../i18n';
import { BookingTerms } from '../BookingTerms';
import type { Order } from './order';
import { PriceCard } from './PriceCard';

export function SummaryStep({ order }: { order: Order }): ReactElement {
  const { service, car, slot, durationHours } = order;
  const workshop = useWorkshop().data;
  const changeable = leavesCancelNotice(Date.parse(slot.start), useServerNow());
  return (
    <>
      <Hero
        icon={categoryIcons[service.category]}
        eyebrow={t('booking.terms.dropOff')}
        title={formatMoment(slot.start)}
        subtitle={t('booking.terms.what', { service: service.name, car: car.name, plate: car.plate })}
      />
      {!changeable && (
        <Notice icon="lock" title={t('booking.summary.finalTitle')} message={t('booking.summary.final')} />
      )}
      {service.requirements ? (
        <Notice tone="info" title={t('booking.summary.needs')} message={service.requirements} />
      ) : null}
      <PriceCard order={order} />
      <BookingTerms
        start={slot.start}
        durationHours={durationHours}
        readyBy={workshop ? readyBy(slot.start, durationHours, workshop) : null}
        cancelDeadline={changeable ? slot.cancelDeadline : undefined}
      />
    </>
  );
}

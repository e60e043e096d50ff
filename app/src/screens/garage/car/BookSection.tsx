import type { Car } from '@tuning/core/api/cars';
import type { BookEntry } from '@tuning/core/api/serviceBook';
import { formatDate, formatKm, formatMoney } from '@tuning/core/format';
import type { ReactElement } from 'react';
import { SectionCard } from '../../../components/Card';
import { Ruled } from '../../../components/Group';
import { LinkRow } from '../../../components/LinkRow';
import { Text } from '../../../components/Text';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { t } from '../../../i18n';

/** The newest entries of the car's service book. A job opens its own screen, and an owner's entry the book. */
export function BookSection({ car, entries }: { car: Car; entries: BookEntry[] }): ReactElement {
  const navigation = useAppNavigation();
  const openBook = (): void => navigation.navigate('ServiceBook', { carId: car.id });
  return (
    <SectionCard title={t('garage.car.serviceBook')}>
      <Ruled>
        {entries.map(({ id, jobId, title, date, odometerKm, costCents }) => (
          <LinkRow
            key={id}
            variant="bare"
            icon={jobId ? 'wrench' : 'book-open'}
            tone={jobId ? 'accent' : 'info'}
            title={title}
            subtitle={[formatDate(date), odometerKm && formatKm(odometerKm)].filter(Boolean).join(' · ')}
            trailing={costCents !== null && <Text variant="row">{formatMoney(costCents)}</Text>}
            onPress={jobId ? () => navigation.navigate('Job', { jobId }) : openBook}
          />
        ))}
        <LinkRow variant="bare" title={t('garage.car.wholeBook')} onPress={openBook} />
      </Ruled>
    </SectionCard>
  );
}

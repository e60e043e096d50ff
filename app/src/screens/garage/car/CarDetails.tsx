import type { Car } from '@tuning/core/api/cars';
import { formatDate } from '@tuning/core/format';
import type { ReactElement } from 'react';
import { SectionCard } from '../../../components/Card';
import { KeyValue } from '../../../components/KeyValue';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';

export function CarDetails({ car }: { car: Car }): ReactElement {
  const facts = [
    ['stockHp', t('garage.hp', { value: car.stockHp })],
    ['stockTorqueNm', car.stockTorqueNm && t('garage.nm', { value: car.stockTorqueNm })],
    ['engine', car.engine],
    ['gearbox', car.gearbox && t(`garage.gearbox.${car.gearbox}`)],
    ['colour', car.colour],
    ['vin', car.vin],
    ['purchaseDate', car.purchaseDate && formatDate(car.purchaseDate)],
  ] as const;
  return (
    <SectionCard title={t('garage.car.details')}>
      {facts.map(([name, value]) =>
        value ? <KeyValue key={name} label={t(`garage.fields.${name}`)} value={value} /> : null,
      )}
      {car.notes !== null && (
        <Text selectable className="border-t border-line pt-3">
          {car.notes}
        </Text>
      )}
    </SectionCard>
  );
}

import type { Car } from '@tuning/core/api/cars';
import type { BookPage, BookYear } from '@tuning/core/api/serviceBook';
import { formatMoney, formatNumber } from '@tuning/core/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Collapsible } from '../../components/Collapsible';
import { PlateTag } from '../../components/garage/PlateTag';
import { Icon, type IconName } from '../../components/Icon';
import { KeyValue } from '../../components/KeyValue';
import { ProgressBar } from '../../components/ProgressBar';
import { StatTile, TileRow } from '../../components/StatTile';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { stageName } from '../../utils/carText';

function Fact({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={icon} size={12} tone="muted" />
      <Text tone="muted" className="shrink">
        {text}
      </Text>
    </View>
  );
}

export function IdentityCard({ car }: { car: Car }): ReactElement {
  const built = `${car.year} · ${t(`garage.fuel.${car.fuel}`)}`;
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="subject" heading={2} className="shrink">
          {car.name}
        </Text>
        <View>
          <PlateTag plate={car.plate} />
        </View>
      </View>
      <View className="gap-1">
        <Fact icon="car-side" text={car.nickname ? `${car.make} ${car.model} · ${built}` : built} />
        <Fact
          icon="tachometer-alt"
          text={t('serviceBook.power', { hp: car.currentHp, stage: stageName(car.stage) })}
        />
        {car.vin !== null && <Fact icon="barcode" text={t('serviceBook.vin', { vin: car.vin })} />}
      </View>
    </Card>
  );
}

const inWholeEuros = (cents: number): string => formatMoney(Math.round(cents / 100) * 100);

function CostPerYear({ years, costCents }: { years: BookYear[]; costCents: number }): ReactElement {
  const dearest = Math.max(...years.map((year) => year.costCents));
  const span = Number(years[0]?.year) - Number(years.at(-1)?.year) + 1;
  return (
    <Collapsible
      icon="chart-bar"
      title={t('serviceBook.perYear.title')}
      subtitle={t('serviceBook.perYear.average', { amount: inWholeEuros(costCents / span) })}
    >
      {years.map(({ year, costCents: cents }) => (
        <View key={year} className="gap-1">
          <KeyValue label={year} value={formatMoney(cents)} />
          <ProgressBar label={t('serviceBook.perYear.share', { year })} value={cents / dearest} />
        </View>
      ))}
    </Collapsible>
  );
}

export function BookFigures({
  car,
  book,
}: {
  car: Car;
  book: Pick<BookPage, 'totals' | 'years'>;
}): ReactElement {
  const { totals, years } = book;
  const byWorkshop = years.reduce((sum, { workshopCount }) => sum + workshopCount, 0);
  const paidYears = years.filter(({ costCents }) => costCents > 0);
  return (
    <>
      <TileRow>
        <StatTile
          label={t('serviceBook.figures.spent')}
          value={inWholeEuros(totals.costCents)}
          tone="accent"
        />
        <StatTile label={t('serviceBook.figures.entries')} value={formatNumber(totals.count)} />
        <StatTile label={t('serviceBook.figures.workshop')} value={formatNumber(byWorkshop)} />
        <StatTile
          label={t('serviceBook.figures.km')}
          value={car.odometerKm === null ? t('serviceBook.figures.none') : formatNumber(car.odometerKm)}
        />
      </TileRow>
      {paidYears.length > 1 && <CostPerYear years={paidYears} costCents={totals.costCents} />}
    </>
  );
}

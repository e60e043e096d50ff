import type { OdometerReading } from '@tuning/core/api/garage';
import { daysBetween } from '@tuning/core/days';
import { formatDate, formatKm } from '@tuning/core/format';
import type { ReactElement } from 'react';
import { SectionCard } from '../../../components/Card';
import { LineChart } from '../../../components/chart/LineChart';
import { t } from '../../../i18n';

interface MileageChartProps {
  name: string;
  /** Newest first. */
  readings: OdometerReading[];
}

/** Drawn once there are readings of two different days. */
export function MileageChart({ name, readings }: MileageChartProps): ReactElement | null {
  const [first, last] = [readings.at(-1), readings[0]];
  if (!first || !last || first.date === last.date) return null;
  const xOf = ({ date }: OdometerReading): number => daysBetween(first.date, date);
  const points = readings.map((reading) => ({ x: xOf(reading), y: reading.odometerKm })).reverse();
  return (
    <SectionCard title={name}>
      <LineChart
        height={160}
        series={[{ name: t('garage.odometer.series'), tone: 'accent', filled: true, dots: true, points }]}
        xTicks={[first, last].map((reading) => ({ x: xOf(reading), label: formatDate(reading.date) }))}
        description={t('garage.odometer.description', {
          fromKm: formatKm(first.odometerKm),
          fromDate: formatDate(first.date),
          toKm: formatKm(last.odometerKm),
          toDate: formatDate(last.date),
        })}
      />
    </SectionCard>
  );
}

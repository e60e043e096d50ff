import type { PowerPoint } from '@tuning/core/api/garage';
import { formatDayAs } from '@tuning/core/days';
import type { ChartTick } from '../../../components/chart/ChartAxes';
import type { ChartSeries } from '../../../components/chart/chartLayout';
import { t } from '../../../i18n';

interface PowerChart {
  series: ChartSeries[];
  xTicks: ChartTick[];
  description: string;
}

/** Points are evenly spaced, so that two jobs in one week can still be told apart and touched. */
export function powerChart(stock: PowerPoint, jobs: readonly PowerPoint[]): PowerChart {
  const power = { name: t('garage.power.series'), tone: 'accent', filled: true } as const;
  const stockTick = { x: 0, label: t('garage.stock') };
  const latest = jobs.at(-1);
  if (!latest) {
    return {
      series: [{ ...power, points: [0, 1].map((x) => ({ x, y: stock.hp })), dots: true }],
      xTicks: [stockTick, { x: 1, label: t('garage.power.today') }],
      description: t('garage.power.stockOnly', { stock: stock.hp }),
    };
  }

  const points = [stock, ...jobs];
  const torque = points.flatMap(({ torqueNm }, x) => (torqueNm === null ? [] : { x, y: torqueNm }));
  const series: ChartSeries[] = [{ ...power, dots: true, points: points.map(({ hp }, x) => ({ x, y: hp })) }];
  if (torque.length > 0) {
    series.push({
      name: t('garage.power.torqueSeries'),
      tone: 'info',
      right: true,
      dashed: true,
      dots: true,
      points: torque,
    });
  }
  const oneYear = jobs[0]?.date?.slice(0, 4) === latest.date?.slice(0, 4);
  return {
    series,
    xTicks: points.map(({ date }, x) =>
      date ? { x, label: formatDayAs(date, oneYear ? 'D MMM' : 'MMM ’YY') } : stockTick,
    ),
    description: t('garage.power.description', { stock: stock.hp, now: latest.hp, count: jobs.length }),
  };
}

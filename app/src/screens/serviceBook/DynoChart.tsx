import type { Dyno } from '@tuning/core/api/dyno';
import { axisTicks } from '@tuning/core/axisTicks';
import { DYNO_RUNS, peakOf, pointAt, type Curve, type DynoPoint, type RunName } from '@tuning/core/dyno';
import { formatChange, formatNumber } from '@tuning/core/format';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { LineChart } from '../../components/chart/LineChart';
import { IconButton } from '../../components/IconButton';
import { Segmented } from '../../components/Segmented';
import { StatTile, TileRow } from '../../components/StatTile';
import { Text } from '../../components/Text';
import { t } from '../../i18n';

const CURVES: Curve[] = ['hp', 'torqueNm'];
const RUN_TONES = { before: 'info', after: 'accent' } as const;
const RPM_STEP = 250;

/** One run's point: its peak, or where it is touched. */
interface Mark {
  run: RunName;
  point: DynoPoint;
}

const shown = (curve: Curve, value: string): string => t(`serviceBook.dyno.value.${curve}`, { value });

const wordsFor = ({ run, point }: Mark, curve: Curve): Record<'run' | 'value' | 'rpm', string> => ({
  run: t(`serviceBook.dyno.runs.${run}`),
  value: shown(curve, formatNumber(point[curve])),
  rpm: formatNumber(point.rpm),
});

/** From the figures as they are shown, so that the three always add up. */
function gainOf([before, after]: Mark[], curve: Curve): { value: string; tone: 'good' | 'bad' } | undefined {
  if (!before || !after) return undefined;
  const gain = Math.round(after.point[curve]) - Math.round(before.point[curve]);
  return { value: shown(curve, formatChange(gain)), tone: gain < 0 ? 'bad' : 'good' };
}

function Readout({ marks, curve, rpm }: { marks: Mark[]; curve: Curve; rpm: number }): ReactElement {
  const gain = gainOf(marks, curve);
  return (
    <View accessible aria-live="polite" className="flex-1 items-center gap-0.5">
      <View className="flex-row flex-wrap justify-center gap-x-2">
        <Text variant="title">{t('serviceBook.dyno.at', { rpm: formatNumber(rpm) })}</Text>
        {gain && (
          <Text variant="title" tone={gain.tone}>
            {gain.value}
          </Text>
        )}
      </View>
      <Text variant="secondary" className="text-center">
        {marks.map((mark) => t('serviceBook.dyno.reading', wordsFor(mark, curve))).join(' · ')}
      </Text>
    </View>
  );
}

function Peaks({ peaks, curve }: { peaks: Mark[]; curve: Curve }): ReactElement {
  const gain = gainOf(peaks, curve);
  return (
    <TileRow>
      {peaks.map((peak) => {
        const words = wordsFor(peak, curve);
        return (
          <StatTile
            key={peak.run}
            inset
            tone={RUN_TONES[peak.run]}
            value={words.value}
            label={t('serviceBook.dyno.peakAt', words)}
          />
        );
      })}
      {gain && <StatTile inset label={t('serviceBook.dyno.peakGain')} {...gain} />}
    </TileRow>
  );
}

/** The runs laid over each other, with their peaks and the gain at any rpm. */
export function DynoChart({ dyno }: { dyno: Dyno }): ReactElement {
  const [curve, setCurve] = useState<Curve>('hp');
  const [touched, setTouched] = useState<number>();
  const runs = DYNO_RUNS.flatMap((run) => (dyno[run] ? [{ run, points: dyno[run].points }] : []));
  const speeds = runs.flatMap(({ points }) => points.map((point) => point.rpm));
  const [lowest, highest] = [Math.min(...speeds), Math.max(...speeds)];
  const peaks = runs.map(({ run, points }) => ({ run, point: peakOf(points, curve) }));
  const rpm = Math.min(highest, Math.max(lowest, touched ?? peaks.at(-1)?.point.rpm ?? lowest));
  const marks = runs.flatMap(({ run, points }) => {
    const point = pointAt(points, rpm);
    return point ? [{ run, point }] : [];
  });

  return (
    <View className="gap-3">
      <Segmented
        label={t('serviceBook.dyno.curve')}
        options={CURVES.map((value) => ({ value, label: t(`serviceBook.dyno.curves.${value}`) }))}
        value={curve}
        onChange={setCurve}
      />
      <View className="flex-row items-center">
        <IconButton
          icon="chevron-left"
          tone="muted"
          label={t('serviceBook.dyno.lower')}
          disabled={rpm <= lowest}
          onPress={() => setTouched((Math.ceil(rpm / RPM_STEP) - 1) * RPM_STEP)}
        />
        <Readout marks={marks} curve={curve} rpm={rpm} />
        <IconButton
          icon="chevron-right"
          tone="muted"
          label={t('serviceBook.dyno.higher')}
          disabled={rpm >= highest}
          onPress={() => setTouched((Math.floor(rpm / RPM_STEP) + 1) * RPM_STEP)}
        />
      </View>
      <LineChart
        height={220}
        series={[...runs].reverse().map(({ run, points }) => ({
          name: t(`serviceBook.dyno.runs.${run}`),
          tone: RUN_TONES[run],
          points: points.map((point) => ({ x: point.rpm, y: point[curve] })),
          filled: run === 'after',
          dashed: run === 'before',
          dots: points.length === 1,
        }))}
        xTicks={axisTicks(lowest, highest, 7).map((x) => ({ x, label: formatNumber(x) }))}
        description={t('serviceBook.dyno.chart', {
          curve: t(`serviceBook.dyno.curves.${curve}`),
          peaks: peaks.map((peak) => t('serviceBook.dyno.chartPeak', wordsFor(peak, curve))).join(' '),
        })}
        selectedX={rpm}
        onSelect={setTouched}
      />
      <Peaks peaks={peaks} curve={curve} />
    </View>
  );
}

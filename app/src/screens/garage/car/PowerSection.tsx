import type { PowerPoint } from '@tuning/core/api/garage';
import { formatChange, formatDate } from '@tuning/core/format';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card, SectionCard } from '../../../components/Card';
import { LineChart } from '../../../components/chart/LineChart';
import { Ruled } from '../../../components/Group';
import { IconButton } from '../../../components/IconButton';
import { LinkRow } from '../../../components/LinkRow';
import { Text } from '../../../components/Text';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { t } from '../../../i18n';
import { hpChange } from '../../../utils/carText';
import { powerChart } from './powerChart';

const figuresOf = ({ hp, torqueNm }: PowerPoint): string =>
  [t('garage.hp', { value: hp }), torqueNm && t('garage.nm', { value: torqueNm })]
    .filter(Boolean)
    .join(' · ');

function GainBadge({ hp, stockHp }: { hp: number; stockHp: number }): ReactElement {
  const gain = hp - stockHp;
  if (gain === 0) return <Badge label={t('garage.power.noGain')} />;
  const change = { hp: formatChange(gain), pct: formatChange(Math.round((gain / stockHp) * 100)) };
  return (
    <Badge
      tone={gain > 0 ? 'good' : 'bad'}
      icon={gain > 0 ? 'arrow-up' : 'arrow-down'}
      label={t('garage.power.gain', change)}
    />
  );
}

interface PointRowProps {
  point: PowerPoint;
  before: PowerPoint | undefined;
  variant: 'row' | 'bare';
  children?: ReactNode;
}

/** Names a point's job, with what that job changed, and opens it. */
function PointRow({ point, before, variant, children }: PointRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { jobId, title, date, hp } = point;
  const step = hp - (before?.hp ?? hp);
  return (
    <LinkRow
      variant={variant}
      title={jobId ? title : t('garage.stock')}
      subtitle={date ? formatDate(date) : t('garage.power.factory')}
      trailing={
        step !== 0 && (
          <Text variant="strong" tone={step > 0 ? 'good' : 'bad'}>
            {hpChange(step)}
          </Text>
        )
      }
      onPress={jobId ? () => navigation.navigate('Job', { jobId }) : undefined}
    >
      {children}
    </LinkRow>
  );
}

function PowerList({ points }: { points: PowerPoint[] }): ReactElement {
  const rows = points.map((point, index) => (
    <PointRow key={point.jobId} variant="bare" point={point} before={points[index - 1]}>
      <Text>{figuresOf(point)}</Text>
    </PointRow>
  ));
  return <Ruled>{rows.reverse()}</Ruled>;
}

function PowerChart({ stock, jobs }: { stock: PowerPoint; jobs: PowerPoint[] }): ReactElement {
  const [touched, setTouched] = useState<number>();
  const points = [stock, ...jobs];
  const index = touched ?? jobs.length;
  const point = points[index] ?? stock;
  const chart = powerChart(stock, jobs);

  if (jobs.length === 0) {
    return (
      <>
        <Text variant="subject">{figuresOf(stock)}</Text>
        <LineChart {...chart} height={120} />
        <Text tone="muted">{t('garage.power.noJobs')}</Text>
      </>
    );
  }
  return (
    <>
      <View className="flex-row items-center">
        <View aria-live="polite" className="flex-1 gap-1">
          <Text variant="subject">{figuresOf(point)}</Text>
          <GainBadge hp={point.hp} stockHp={stock.hp} />
        </View>
        <IconButton
          icon="angle-left"
          label={t('garage.power.earlier')}
          disabled={index === 0}
          onPress={() => setTouched(index - 1)}
        />
        <IconButton
          icon="angle-right"
          label={t('garage.power.later')}
          disabled={index === jobs.length}
          onPress={() => setTouched(index + 1)}
        />
      </View>
      <LineChart {...chart} selectedX={index} onSelect={setTouched} />
      <Card inset flush>
        <PointRow variant="row" point={point} before={points[index - 1]} />
      </Card>
    </>
  );
}

export function PowerSection({ points }: { points: PowerPoint[] }): ReactElement | undefined {
  const [listed, setListed] = useState(false);
  const [stock, ...jobs] = points;
  const other = listed ? 'showChart' : 'showList';
  const toggle = (
    <Button
      small
      variant="ghost"
      className="-my-3 -mr-3"
      icon={listed ? 'chart-line' : 'list-ul'}
      label={t(`garage.power.${other}`)}
      spokenLabel={t(`garage.power.${other}Spoken`)}
      onPress={() => setListed(!listed)}
    />
  );
  return (
    stock && (
      <SectionCard title={t('garage.power.title')} action={jobs.length > 0 && toggle}>
        {listed ? <PowerList points={points} /> : <PowerChart stock={stock} jobs={jobs} />}
      </SectionCard>
    )
  );
}

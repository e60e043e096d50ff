import type { Job } from '@tuning/core/api/jobs';
import { formatChange, formatDate, formatKm, formatMoment } from '@tuning/core/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { BookingStatusBadge } from '../../../components/booking/BookingStatusBadge';
import { Card } from '../../../components/Card';
import { Hero } from '../../../components/Hero';
import { StatTile, TileRow } from '../../../components/StatTile';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { formatHp, formatNm } from '../figures';

export function JobHeader({ job }: { job: Job }): ReactElement {
  const { hpBefore, hpAfter, torqueNm, odometerKm, completedAt } = job;
  if (hpAfter === null || completedAt === null) {
    const started = job.startedAt && t('jobs.started', { when: formatMoment(job.startedAt) });
    return (
      <Hero
        gradient="violet"
        icon="tools"
        eyebrow={t('booking.status.in_progress')}
        title={job.serviceName}
        subtitle={[job.carName, started].filter(Boolean).join('\n')}
      />
    );
  }

  const change = hpAfter - hpBefore;
  return (
    <Card>
      <View className="flex-row flex-wrap items-center gap-3">
        <View className="shrink grow basis-[10rem] gap-0.5">
          <Text variant="subject" heading={2}>
            {job.serviceName}
          </Text>
          <Text tone="muted">{job.carName}</Text>
        </View>
        {change !== 0 && (
          <View accessible className="items-center">
            <Text variant="wordmark" tone={change > 0 ? 'good' : 'neutral'}>
              {formatChange(change)}
            </Text>
            <Text variant="secondary">{t('garage.units.hp')}</Text>
          </View>
        )}
      </View>
      <View className="mb-1 flex-row flex-wrap gap-1.5">
        <BookingStatusBadge status="completed" />
        <Badge icon="calendar-alt" label={formatDate(completedAt)} />
        {odometerKm !== null && <Badge icon="road" label={formatKm(odometerKm)} />}
      </View>
      <TileRow>
        <StatTile inset label={t('jobs.power.before')} value={formatHp(hpBefore)} />
        <StatTile inset label={t('jobs.power.after')} value={formatHp(hpAfter)} tone="accent" />
        {torqueNm !== null && <StatTile inset label={t('jobs.power.torque')} value={formatNm(torqueNm)} />}
      </TileRow>
    </Card>
  );
}

import type { Job, JobUpdate } from '@tuning/core/api/jobs';
import { formatMoment } from '@tuning/core/format';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { WorkshopTimeNote } from '../../../components/booking/WorkshopTimeNote';
import { SectionCard } from '../../../components/Card';
import { IconDisc, type IconName } from '../../../components/Icon';
import { InlineVideo } from '../../../components/media/InlineVideo';
import { MediaStrip } from '../../../components/media/MediaStrip';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import type { Tone } from '../../../theme/tones';

interface StepProps extends PropsWithChildren {
  icon: IconName;
  tone: Tone;
  byline: string;
  last?: boolean;
}

function Step({ icon, tone, byline, last, children }: StepProps): ReactElement {
  return (
    <View role="listitem" className="flex-row gap-3">
      <View className="items-center">
        <IconDisc name={icon} tone={tone} size={30} />
        {!last && <View className="my-1 w-0.5 grow rounded-full bg-line" />}
      </View>
      <View className={last ? 'flex-1 gap-1' : 'flex-1 gap-1 pb-5'}>
        <Text variant="secondary">{byline}</Text>
        {children}
      </View>
    </View>
  );
}

function UpdateStep({ update, tone }: { update: JobUpdate; tone: Tone }): ReactElement {
  const { text, media, authorName, createdAt } = update;
  return (
    <Step
      icon={media.length > 0 ? 'camera' : 'comment'}
      tone={tone}
      byline={t('jobs.byline', { name: authorName, when: formatMoment(createdAt) })}
    >
      <View className="gap-2">
        <Text selectable>{text}</Text>
        <MediaStrip media={media.filter(({ kind }) => kind === 'photo')} />
        {media.map((item) => item.kind === 'video' && <InlineVideo key={item.id} media={item} />)}
      </View>
    </Step>
  );
}

/** Newest first. */
export function Timeline({ job: { updates, startedAt, completedAt } }: { job: Job }): ReactElement | null {
  if (startedAt === null) return null;
  const live = completedAt === null;
  return (
    <SectionCard title={t(live ? 'jobs.timeline.live' : 'jobs.timeline.past')}>
      {live && updates.length === 0 && <Text tone="muted">{t('jobs.timeline.empty')}</Text>}
      <View role="list">
        {!live && (
          <Step icon="flag-checkered" tone="good" byline={formatMoment(completedAt)}>
            <Text variant="strong">{t('jobs.timeline.completed')}</Text>
          </Step>
        )}
        {[...updates].reverse().map((update, index) => (
          <UpdateStep key={update.id} update={update} tone={live && index === 0 ? 'live' : 'neutral'} />
        ))}
        <Step last icon="tools" tone="accent" byline={formatMoment(startedAt)}>
          <Text variant="strong">{t('jobs.timeline.started')}</Text>
        </Step>
      </View>
      <WorkshopTimeNote at={startedAt} />
    </SectionCard>
  );
}

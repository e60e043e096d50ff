import type { Job } from '@tuning/core/api/jobs';
import type { ReactElement } from 'react';
import { SectionCard } from '../../../components/Card';
import { MediaStrip } from '../../../components/media/MediaStrip';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';

export function Report({ job: { workDone, photos, advice } }: { job: Job }): ReactElement {
  return (
    <>
      {(workDone !== null || photos.length > 0) && (
        <SectionCard title={t('jobs.workDone')}>
          {workDone !== null && <Text selectable>{workDone}</Text>}
          <MediaStrip media={photos} />
        </SectionCard>
      )}
      {advice !== null && <Notice icon="lightbulb" title={t('jobs.advice')} message={advice} />}
    </>
  );
}

import { MAX_UPDATE_LENGTH, newJobUpdateSchema } from '@tuning/core/api/jobs';
import type { Media } from '@tuning/core/api/media';
import { MAX_VIDEO_SECONDS } from '@tuning/core/mediaLimits';
import { useState, type ReactElement } from 'react';
import { Field } from '../../components/Field';
import { input } from '../../components/form/inputs';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { LinkRow } from '../../components/LinkRow';
import { AttachmentsField } from '../../components/media/AttachmentsField';
import { SubmitWithUploads } from '../../components/media/SubmitWithUploads';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useJob } from '../../hooks/jobs/useJobs';
import { useWrite } from '../../hooks/useWrite';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { toast } from '../../store/toast';

export function PostUpdateScreen({ route, navigation }: ScreenProps<'PostUpdate'>): ReactElement {
  const { jobId } = route.params;
  const query = useJob(jobId);
  const post = useWrite('POST /staff/jobs/:id/updates');
  const [uploading, setUploading] = useState(false);
  const form = useSchemaForm({
    schema: newJobUpdateSchema,
    fields: { text: input.text(), media: input.value<Media[]>([]) },
    onSubmit: async (body) => {
      await post.mutateAsync({ params: { id: jobId }, body });
      toast(t('jobs.update.sent'));
      navigation.popTo('Job', { jobId });
    },
  });
  const open = query.data?.status === 'in_progress';

  return (
    <Screen
      title={t('jobs.update.title')}
      footer={
        open && (
          <SubmitWithUploads
            form={form}
            uploading={uploading}
            icon="paper-plane"
            label={t('jobs.update.submit')}
          />
        )
      }
    >
      <QueryView query={query}>
        {(job) => (
          <>
            <LinkRow icon="tools" tone="live" title={job.serviceName} subtitle={job.carName} />
            {!open && <Notice message={t('jobs.update.closed')} />}
            <Field
              multiline
              label={t('jobs.update.text')}
              placeholder={t('jobs.update.placeholder')}
              limit={MAX_UPDATE_LENGTH}
              {...form.text('text')}
            />
            <AttachmentsField
              videos
              optional
              label={t('jobs.update.media')}
              hint={t('jobs.update.mediaHint', { seconds: MAX_VIDEO_SECONDS })}
              onPendingChange={setUploading}
              {...form.bind('media')}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

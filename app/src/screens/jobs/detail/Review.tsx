import type { Job } from '@tuning/core/api/jobs';
import { MAX_REVIEW_LENGTH, newReviewSchema, type Review } from '@tuning/core/api/reviews';
import type { ReactElement } from 'react';
import { SectionCard } from '../../../components/Card';
import { Dialog } from '../../../components/Dialog';
import { Field } from '../../../components/Field';
import { input } from '../../../components/form/inputs';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { Text } from '../../../components/Text';
import { useWrite } from '../../../hooks/useWrite';
import { t } from '../../../i18n';
import { toast } from '../../../store/toast';
import { Stars, StarsField } from '../Stars';

export function ReviewDialog({ job, onClose }: { job: Job; onClose: () => void }): ReactElement {
  const send = useWrite('POST /reviews');
  const form = useSchemaForm({
    schema: newReviewSchema,
    fields: { stars: input.value(0), text: input.text() },
    toBody: (read) => ({ ...read, jobId: job.id }),
    onSubmit: async (body) => {
      await send.mutateAsync({ body });
      onClose();
      toast(t('jobs.review.thanks'));
    },
  });

  return (
    <Dialog
      title={t('jobs.review.title')}
      dirty={form.values.text.trim() !== ''}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t('jobs.review.submit')} />}
    >
      <Text variant="row">{job.title}</Text>
      <StarsField {...form.bind('stars')} />
      <Field
        multiline
        optional
        label={t('jobs.review.text')}
        hint={t('jobs.review.privacy')}
        limit={MAX_REVIEW_LENGTH}
        {...form.text('text')}
      />
    </Dialog>
  );
}

export function GivenReview({ review }: { review: Review }): ReactElement {
  return (
    <SectionCard title={t('jobs.review.given')} action={<Stars stars={review.stars} />}>
      {review.text !== null && <Text>{review.text}</Text>}
    </SectionCard>
  );
}

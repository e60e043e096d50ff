import { MAX_REASON_LENGTH } from '@tuning/core/api/jobs';
import { formatMoney } from '@tuning/core/format';
import { previewBill } from '@tuning/core/jobBill';
import { useState, type ReactElement } from 'react';
import { Collapsible } from '../../components/Collapsible';
import { Field } from '../../components/Field';
import { PlateTag } from '../../components/garage/PlateTag';
import { KeyValue } from '../../components/KeyValue';
import { LinkRow } from '../../components/LinkRow';
import { SubmitWithUploads } from '../../components/media/SubmitWithUploads';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useJobToComplete, type JobToComplete } from '../../hooks/jobs/useJobs';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { DynoRunsField } from '../serviceBook/DynoRunsField';
import { BillPreviewCard } from './complete/BillPreviewCard';
import { BuildFields } from './complete/BuildFields';
import { DueFields } from './complete/DueFields';
import { LineFields } from './complete/LineFields';
import { MainFields } from './complete/MainFields';
import { ReportFields } from './complete/ReportFields';
import { useCompletionForm } from './complete/useCompletionForm';

function CompletionForm({ job, terms }: JobToComplete): ReactElement {
  const [uploading, setUploading] = useState(false);
  const { form, correcting } = useCompletionForm({ job, terms });
  const { workCents, creditsUsedCents } = form.read;
  const preview =
    workCents == null ? undefined : previewBill(terms, workCents, creditsUsedCents ?? undefined);

  return (
    <Screen
      title={t(correcting ? 'jobs.complete.correctTitle' : 'jobs.complete.title')}
      footer={
        <>
          {preview && (
            <KeyValue
              strong
              tone="accent"
              label={t('jobs.bill.due')}
              value={formatMoney(preview.bill.dueCents)}
            />
          )}
          <SubmitWithUploads
            form={form}
            uploading={uploading}
            label={t(correcting ? 'jobs.complete.correctSubmit' : 'jobs.complete.submit')}
          />
        </>
      }
    >
      <LinkRow
        title={job.title}
        subtitle={terms.customerName}
        trailing={terms.carPlate && <PlateTag plate={terms.carPlate} />}
      />
      {correcting && (
        <Field
          label={t('jobs.complete.reason')}
          hint={t('jobs.complete.reasonHint')}
          limit={MAX_REASON_LENGTH}
          {...form.text('reason')}
        />
      )}
      <MainFields form={form} job={job} terms={terms} preview={preview} />
      <BillPreviewCard preview={preview} terms={terms} />
      <ReportFields form={form} lastOdometerKm={terms.lastOdometerKm} onUploading={setUploading} />
      <LineFields form={form} />
      <Collapsible
        icon="chart-line"
        title={t('jobs.complete.dyno.title')}
        subtitle={t('jobs.complete.dyno.subtitle')}
      >
        <DynoRunsField
          jobId={job.id}
          onPeak={({ hp, torqueNm }) => {
            form.set('hpAfter', String(hp));
            form.set('torqueNm', String(torqueNm));
          }}
        />
      </Collapsible>
      {terms.build && <BuildFields form={form} parts={terms.build.parts} />}
      {terms.build && <DueFields form={form} />}
    </Screen>
  );
}

/** Completes a running job, or corrects a completed one. */
export function CompleteJobScreen({ route }: ScreenProps<'CompleteJob'>): ReactElement {
  const query = useJobToComplete(route.params.jobId);
  if (query.data) return <CompletionForm {...query.data} />;
  return (
    <Screen title={t('jobs.title')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

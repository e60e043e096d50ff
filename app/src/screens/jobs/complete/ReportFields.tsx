import { MAX_REPORT_LENGTH } from '@tuning/core/api/jobs';
import { formatKm } from '@tuning/core/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Collapsible } from '../../../components/Collapsible';
import { Field } from '../../../components/Field';
import { AttachmentsField } from '../../../components/media/AttachmentsField';
import { t } from '../../../i18n';
import type { CompletionForm } from './useCompletionForm';

const NAMES = ['odometerKm', 'torqueNm', 'workDone', 'advice', 'photoUrls'];

interface ReportFieldsProps {
  form: CompletionForm;
  lastOdometerKm: number | null;
  onUploading: (uploading: boolean) => void;
}

export function ReportFields({ form, lastOdometerKm, onUploading }: ReportFieldsProps): ReactElement {
  return (
    <Collapsible
      icon="clipboard-list"
      title={t('jobs.complete.report.title')}
      subtitle={t('jobs.complete.report.subtitle')}
      forceOpen={NAMES.some((name) => name in form.errors)}
    >
      <View className="flex-row flex-wrap gap-3">
        <Field
          label={t('jobs.complete.report.mileage')}
          hint={
            lastOdometerKm === null
              ? undefined
              : t('jobs.complete.report.lastMileage', { km: formatKm(lastOdometerKm) })
          }
          className="grow basis-[8rem]"
          {...form.text('odometerKm')}
        />
        <Field label={t('jobs.power.torque')} className="grow basis-[8rem]" {...form.text('torqueNm')} />
      </View>
      <Field
        multiline
        label={t('jobs.workDone')}
        hint={t('jobs.complete.report.workDoneHint')}
        limit={MAX_REPORT_LENGTH}
        {...form.text('workDone')}
      />
      <Field multiline label={t('jobs.advice')} limit={MAX_REPORT_LENGTH} {...form.text('advice')} />
      <AttachmentsField
        label={t('jobs.complete.report.photos')}
        onPendingChange={onUploading}
        {...form.bind('photoUrls')}
      />
    </Collapsible>
  );
}

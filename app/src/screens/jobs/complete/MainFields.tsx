import { formatMoney, formatNumber } from '@tuning/core/format';
import type { BillPreview } from '@tuning/core/jobBill';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Field } from '../../../components/Field';
import { input } from '../../../components/form/inputs';
import type { JobToComplete } from '../../../hooks/jobs/useJobs';
import { t } from '../../../i18n';
import type { CompletionForm } from './useCompletionForm';

interface MainFieldsProps extends JobToComplete {
  form: CompletionForm;
  preview: BillPreview | undefined;
}

/** All that a plain job needs, and already filled in. */
export function MainFields({ form, job, terms, preview }: MainFieldsProps): ReactElement {
  const { heldCreditsCents, walletCents } = terms;
  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        <Field
          selectTextOnFocus
          label={t('jobs.complete.work')}
          hint={t('jobs.complete.workHint')}
          className="grow basis-[8rem]"
          {...form.text('workCents')}
        />
        <Field
          selectTextOnFocus
          label={t('jobs.complete.power')}
          hint={t('jobs.complete.powerHint', { hp: formatNumber(job.hpBefore) })}
          className="grow basis-[8rem]"
          {...form.text('hpAfter')}
        />
      </View>
      {heldCreditsCents + walletCents > 0 && (
        <Field
          optional
          label={t('jobs.complete.credits')}
          placeholder={input.money(preview?.bill.creditsCents).initial}
          hint={t('jobs.complete.creditsHint', {
            held: formatMoney(heldCreditsCents),
            wallet: formatMoney(walletCents),
          })}
          {...form.text('creditsUsedCents')}
        />
      )}
    </>
  );
}

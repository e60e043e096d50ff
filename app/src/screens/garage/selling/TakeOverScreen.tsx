import { claimSchema } from '@tuning/core/api/garage';
import type { ReactElement } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { Field } from '../../../components/Field';
import { input } from '../../../components/form/inputs';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { Screen } from '../../../components/Screen';
import { useNewCar } from '../../../hooks/garage/useNewCar';
import { t } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/types';

export function TakeOverScreen({ navigation }: ScreenProps<'TakeOver'>): ReactElement {
  const takeOver = useNewCar('POST /hand-overs');
  const form = useSchemaForm({
    schema: claimSchema,
    fields: { code: input.capitals() },
    askBeforeLeaving: false,
    onSubmit: async (body) => navigation.replace('Car', { carId: (await takeOver.mutateAsync({ body })).id }),
  });
  return (
    <Screen
      title={t('garage.takeOver.title')}
      width="narrow"
      footer={<SubmitButton form={form} label={t('garage.takeOver.action')} />}
    >
      <EmptyState icon="key" title={t('garage.takeOver.question')} message={t('garage.takeOver.intro')} />
      <Field label={t('garage.handOver.code')} onSubmitEditing={form.submit} {...form.text('code')} />
    </Screen>
  );
}

import { newPartSchema, type Part } from '@tuning/core/api/buildSheet';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { DateField } from '../../../components/DateField';
import { Dialog } from '../../../components/Dialog';
import { Field } from '../../../components/Field';
import { input } from '../../../components/form/inputs';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { useToday } from '../../../hooks/useToday';
import { useWrite } from '../../../hooks/useWrite';
import { t } from '../../../i18n';
import { toastError } from '../../../store/toast';
import { confirmRemoval } from '../confirmRemoval';

interface PartDialogProps {
  carId: string;
  part: Part | undefined;
  onClose: () => void;
}

export function PartDialog({ carId: id, part, onClose }: PartDialogProps): ReactElement {
  const today = useToday();
  const add = useWrite('POST /cars/:id/parts', { onSuccess: onClose });
  const replace = useWrite('PUT /cars/:id/parts/:partId', { onSuccess: onClose });
  const removal = useWrite('DELETE /cars/:id/parts/:partId', { onSuccess: onClose, onError: toastError });
  const form = useSchemaForm({
    schema: newPartSchema,
    fields: { name: input.text(part?.name), fittedOn: input.value(part?.fittedOn ?? '') },
    onSubmit: (body) =>
      part
        ? replace.mutateAsync({ params: { id, partId: part.id }, body })
        : add.mutateAsync({ params: { id }, body }),
  });

  async function remove({ id: partId, name }: Part): Promise<void> {
    const agreed = await confirmRemoval(t('garage.build.remove'), t('garage.build.removeQuestion', { name }));
    if (agreed) removal.mutate({ params: { id, partId } });
  }

  return (
    <Dialog
      title={t(part ? 'garage.build.editPart' : 'garage.build.addPart')}
      dirty={form.dirty}
      onClose={onClose}
      footer={<SubmitButton form={form} />}
    >
      <Field
        label={t('garage.build.name')}
        placeholder={t('garage.build.nameExample')}
        hint={t('garage.build.nameHint')}
        {...form.text('name')}
      />
      <DateField optional label={t('garage.build.fittedOn')} max={today} {...form.bind('fittedOn')} />
      {part && (
        <Button
          small
          write="quiet"
          variant="danger"
          label={t('garage.build.remove')}
          loading={removal.isPending}
          onPress={() => remove(part)}
        />
      )}
    </Dialog>
  );
}

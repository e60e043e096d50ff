import { reasonSchema } from '@tuning/core/api/staffBookings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { Dialog } from '../../../components/Dialog';
import { Field } from '../../../components/Field';
import { input } from '../../../components/form/inputs';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { useWrite } from '../../../hooks/useWrite';
import { t } from '../../../i18n';
import { toast } from '../../../store/toast';

const usualReasons = { reject: ['full', 'parts', 'car'], cancel: ['asked', 'parts'] } as const;

interface ReasonDialogProps {
  action: 'reject' | 'cancel';
  bookingId: string;
  onClose: () => void;
}

export function ReasonDialog({ action, bookingId, onClose }: ReasonDialogProps): ReactElement {
  const write = useWrite(`PATCH /staff/bookings/:id/${action}`);
  const form = useSchemaForm({
    schema: reasonSchema,
    fields: { reason: input.text() },
    onSubmit: async (body) => {
      await write.mutateAsync({ params: { id: bookingId }, body });
      toast(t(`staff.reason.${action}.done`));
      onClose();
    },
  });
  return (
    <Dialog
      title={t(`staff.reason.${action}.title`)}
      onClose={onClose}
      dirty={form.dirty}
      footer={<SubmitButton form={form} variant="danger" label={t(`staff.reason.${action}.submit`)} />}
    >
      <View className="flex-row flex-wrap gap-x-2">
        {usualReasons[action]
          .map((key) => t(`staff.reason.usual.${key}`))
          .map((reason) => (
            <Chip key={reason} label={reason} onPress={() => form.set('reason', reason)} />
          ))}
      </View>
      <Field
        label={t('staff.reason.label')}
        hint={t('staff.reason.hint')}
        multiline
        {...form.text('reason')}
      />
    </Dialog>
  );
}

import type { Car } from '@tuning/core/api/cars';
import { dueDoneSchema, type DueItem } from '@tuning/core/api/dueItems';
import { formatDue } from '@tuning/core/dueText';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { DateField } from '../../../components/DateField';
import { Dialog } from '../../../components/Dialog';
import { Field } from '../../../components/Field';
import { input } from '../../../components/form/inputs';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { Text } from '../../../components/Text';
import { confirmMileage } from '../../../hooks/garage/confirmMileage';
import { useAppNavigation, useOpenTab } from '../../../hooks/useAppNavigation';
import { useToday } from '../../../hooks/useToday';
import { useWrite } from '../../../hooks/useWrite';
import { t } from '../../../i18n';
import { toast } from '../../../store/toast';
import { lastMileage } from '../mileage/ReadingDialog';
import { dueTones, limitsText, repeatText } from './dueLooks';

interface DueDialogProps {
  car: Car;
  item: DueItem;
  onClose: () => void;
}

function DoneDialog({ car, item, onClose }: DueDialogProps): ReactElement {
  const today = useToday();
  const markDone = useWrite('POST /cars/:id/due-items/:itemId/done');
  const form = useSchemaForm({
    schema: dueDoneSchema,
    fields: { date: input.value(today), odometerKm: input.odometer() },
    onSubmit: async (body) => {
      const { date = today, odometerKm } = body;
      if (odometerKm != null && !(await confirmMileage(car.id, { date, odometerKm }))) return false;
      const { next } = await markDone.mutateAsync({ params: { id: car.id, itemId: item.id }, body });
      toast(
        next
          ? t('garage.due.doneAgain', { limits: limitsText(next) })
          : t('garage.due.done', { title: item.title }),
      );
      return onClose();
    },
  });
  return (
    <Dialog
      title={item.title}
      dirty={form.dirty}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t('garage.due.markDone')} />}
    >
      <DateField label={t('garage.due.doneOn')} max={today} {...form.bind('date')} />
      <Field
        optional
        label={t('garage.fields.odometerKm')}
        hint={lastMileage(car)}
        {...form.text('odometerKm')}
      />
    </Dialog>
  );
}

/** One due item, and what can be done about it. */
export function DueDialog({ car, item, onClose }: DueDialogProps): ReactElement {
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const [marking, setMarking] = useState(false);
  if (marking) return <DoneDialog car={car} item={item} onClose={onClose} />;

  const notes = [
    repeatText(item),
    item.source === 'workshop' && t('garage.due.byWorkshop'),
    item.dueKm !== null && car.odometerKm === null && t('garage.due.needsMileage'),
  ].filter(Boolean);
  const book = (): void => {
    onClose();
    openTab('Book', item.booking);
  };
  const edit = (): void => {
    onClose();
    navigation.navigate('DueForm', { carId: car.id, itemId: item.id });
  };

  return (
    <Dialog
      title={item.title}
      onClose={onClose}
      footer={
        <View className="gap-2">
          <Button write icon="calendar-plus" label={t('garage.due.book')} onPress={book} />
          <View className="flex-row flex-wrap gap-2">
            <Button
              small
              write="quiet"
              variant="secondary"
              className="grow"
              icon="check"
              label={t('garage.due.markDone')}
              onPress={() => setMarking(true)}
            />
            <Button
              small
              write="quiet"
              variant="secondary"
              className="grow"
              icon="pen"
              label={t('common.edit')}
              onPress={edit}
            />
          </View>
        </View>
      }
    >
      <Badge tone={dueTones[item.state]} label={formatDue(item)} />
      <Text variant="row">{limitsText(item)}</Text>
      {notes.length > 0 && <Text tone="muted">{notes.join('\n')}</Text>}
    </Dialog>
  );
}

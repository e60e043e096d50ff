import { MAX_ENTRY_NOTES, newEntrySchema, type BookEntry } from '@tuning/core/api/serviceBook';
import type { EntryKind } from '@tuning/core/entryKinds';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ChipField } from '../../components/ChipField';
import { DateField } from '../../components/DateField';
import { Field } from '../../components/Field';
import { input } from '../../components/form/inputs';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { AttachmentsField } from '../../components/media/AttachmentsField';
import { photosInput } from '../../components/media/photosInput';
import { SubmitWithUploads } from '../../components/media/SubmitWithUploads';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { confirmMileage } from '../../hooks/garage/confirmMileage';
import { useEntry } from '../../hooks/serviceBook/useServiceBook';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useToday';
import { useWrite } from '../../hooks/useWrite';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { toast } from '../../store/toast';
import { kindOptions } from './entryLooks';

function EntryForm({ carId, entry }: { carId: string; entry?: BookEntry }): ReactElement {
  const navigation = useAppNavigation();
  const add = useWrite('POST /cars/:id/service-book');
  const edit = useWrite('PATCH /cars/:id/service-book/:entryId');
  const [uploading, setUploading] = useState(false);
  const today = useToday();

  const form = useSchemaForm({
    schema: newEntrySchema,
    fields: {
      title: input.text(entry?.title),
      kind: input.value<EntryKind>(entry?.kind ?? 'maintenance'),
      date: input.value(entry?.date ?? today),
      odometerKm: input.odometer(entry?.odometerKm),
      costCents: input.money(entry?.costCents),
      place: input.text(entry?.place),
      notes: input.text(entry?.notes),
      photoUrls: photosInput(entry?.photos),
    },
    onSubmit: async (body) => {
      if (uploading) return false;
      const { date, odometerKm } = body;
      const newReading = odometerKm != null && (odometerKm !== entry?.odometerKm || date !== entry.date);
      if (newReading && !(await confirmMileage(carId, { date, odometerKm, entryId: entry?.id })))
        return false;
      if (entry) await edit.mutateAsync({ params: { id: carId, entryId: entry.id }, body });
      else await add.mutateAsync({ params: { id: carId }, body });
      toast(t('serviceBook.entry.saved'));
      if (navigation.canGoBack()) navigation.goBack();
      else navigation.replace('ServiceBook', { carId });
    },
  });

  return (
    <Screen
      title={t(entry ? 'serviceBook.entry.edit' : 'serviceBook.entry.add')}
      footer={<SubmitWithUploads form={form} uploading={uploading} />}
    >
      <Field
        label={t('serviceBook.entry.title')}
        placeholder={t('serviceBook.entry.titleExample')}
        {...form.text('title')}
      />
      <ChipField label={t('serviceBook.entry.kind')} options={kindOptions()} {...form.bind('kind')} />
      <DateField label={t('serviceBook.entry.date')} max={today} {...form.bind('date')} />
      <View className="flex-row flex-wrap gap-3">
        <View className="shrink grow basis-36">
          <Field optional label={t('serviceBook.entry.mileage')} {...form.text('odometerKm')} />
        </View>
        <View className="shrink grow basis-36">
          <Field optional label={t('serviceBook.entry.cost')} {...form.text('costCents')} />
        </View>
      </View>
      <Field
        optional
        label={t('serviceBook.entry.place')}
        placeholder={t('serviceBook.entry.placeExample')}
        {...form.text('place')}
      />
      <Field
        optional
        multiline
        label={t('serviceBook.entry.notes')}
        hint={t('serviceBook.entry.notesHint')}
        limit={MAX_ENTRY_NOTES}
        {...form.text('notes')}
      />
      <AttachmentsField
        optional
        label={t('serviceBook.entry.receipts')}
        onPendingChange={setUploading}
        {...form.bind('photoUrls')}
      />
    </Screen>
  );
}

function EditEntry({ carId, entryId }: { carId: string; entryId: string }): ReactElement {
  const query = useEntry(carId, entryId);
  if (query.data) return <EntryForm carId={carId} entry={query.data} />;
  return (
    <Screen title={t('serviceBook.entry.edit')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

export function EntryFormScreen({ route }: ScreenProps<'EntryForm'>): ReactElement {
  const { carId, entryId } = route.params;
  return entryId ? <EditEntry carId={carId} entryId={entryId} /> : <EntryForm carId={carId} />;
}

import type { Car } from '@tuning/core/api/cars';
import { useState, type ReactElement } from 'react';
import { AttachmentsField } from '../../../components/media/AttachmentsField';
import { SubmitWithUploads } from '../../../components/media/SubmitWithUploads';
import { Screen } from '../../../components/Screen';
import { useOpenTab } from '../../../hooks/useAppNavigation';
import { t } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/types';
import { WithProfile } from '../WithProfile';
import { ExtraFields } from './ExtraFields';
import { MainFields } from './MainFields';
import { useCarForm, type TypedPowerUnit } from './useCarForm';

interface CarFormProps {
  title: string;
  car?: Car;
  onSaved: (car: Car) => void;
}

function CarForm({ title, car, onSaved }: CarFormProps): ReactElement {
  const [unit, setUnit] = useState<TypedPowerUnit>('hp');
  const [uploading, setUploading] = useState(false);
  const form = useCarForm(car, unit, onSaved);
  return (
    <Screen
      title={title}
      footer={<SubmitWithUploads form={form} label={t('garage.form.save')} uploading={uploading} />}
    >
      <MainFields form={form} unit={unit} onUnitChange={setUnit} />
      <ExtraFields form={form} />
      <AttachmentsField
        optional
        label={t('garage.form.photos')}
        hint={t('garage.form.photosHint')}
        onPendingChange={setUploading}
        {...form.bind('photoUrls')}
      />
    </Screen>
  );
}

export function CarFormScreen({ route, navigation }: ScreenProps<'CarForm'>): ReactElement {
  const { carId, returnTo } = route.params ?? {};
  const openTab = useOpenTab();
  if (!carId) {
    const onSaved = ({ id }: Car): void =>
      returnTo === 'Book' ? openTab('Book', { carId: id }) : openTab('Garage');
    return <CarForm title={t('garage.form.add')} onSaved={onSaved} />;
  }
  const title = t('garage.car.edit');
  return (
    <WithProfile carId={carId} title={title}>
      {({ car }) => <CarForm title={title} car={car} onSaved={() => navigation.goBack()} />}
    </WithProfile>
  );
}

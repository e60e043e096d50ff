import type { BuildSheet, Part } from '@tuning/core/api/buildSheet';
import type { Car } from '@tuning/core/api/cars';
import { useState, type ReactElement } from 'react';
import { SectionCard } from '../../../components/Card';
import { BuildSheetView } from '../../../components/garage/BuildSheetView';
import { t } from '../../../i18n';
import { AddButton } from '../AddButton';
import { PartDialog } from './PartDialog';

export function BuildSection({ car, build }: { car: Car; build: BuildSheet }): ReactElement {
  const [editing, setEditing] = useState<{ part?: Part }>();
  const editable = car.state === 'active';
  return (
    <SectionCard
      title={t('garage.build.title')}
      action={editable && <AddButton what={t('garage.build.addPart')} onPress={() => setEditing({})} />}
    >
      <BuildSheetView build={build} onEditPart={editable ? (part) => setEditing({ part }) : undefined} />
      {editing && <PartDialog carId={car.id} part={editing.part} onClose={() => setEditing(undefined)} />}
    </SectionCard>
  );
}

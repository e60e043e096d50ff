import type { Car } from '@tuning/core/api/cars';
import { useState, type ReactElement } from 'react';
import { Group } from '../../../components/Group';
import { LinkRow } from '../../../components/LinkRow';
import { Text } from '../../../components/Text';
import { useCarActions } from '../../../hooks/garage/useCarActions';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useOnline } from '../../../hooks/useOnline';
import { t } from '../../../i18n';
import { confirm } from '../../../store/confirm';
import { DeleteDialog } from '../selling/DeleteDialog';

export function ManageCar({ car }: { car: Car }): ReactElement {
  const navigation = useAppNavigation();
  const online = useOnline();
  const actions = useCarActions(car);
  const [deleting, setDeleting] = useState(false);
  const { id: carId, name, state } = car;
  const active = state === 'active';
  const booked = car.nextBooking !== null;
  const change = { variant: 'row', disabled: !online || actions.busy } as const;
  const parting = { ...change, disabled: change.disabled || booked };

  async function archive(): Promise<void> {
    const title = t('garage.archive.action');
    if (
      await confirm({
        title,
        message: t('garage.archive.question', { name }),
        confirmLabel: t('garage.archive.title'),
      })
    )
      actions.archive();
  }

  return (
    <>
      <Group label={t('garage.car.manage')}>
        <LinkRow
          variant="row"
          icon="road"
          title={t('garage.odometer.title')}
          subtitle={t('garage.odometer.hint')}
          onPress={() => navigation.navigate('Mileage', { carId })}
        />
        {active && !car.isDefault && (
          <LinkRow
            {...change}
            icon="star"
            title={t('garage.car.makeDefault')}
            subtitle={t('garage.car.makeDefaultHint')}
            onPress={actions.makeDefault}
          />
        )}
        {active && (
          <LinkRow
            {...parting}
            icon="key"
            title={t('garage.handOver.title')}
            subtitle={t('garage.handOver.hint')}
            onPress={() => navigation.navigate('HandOver', { carId })}
          />
        )}
        {active && (
          <LinkRow
            {...parting}
            icon="archive"
            title={t('garage.archive.action')}
            subtitle={t('garage.archive.hint')}
            onPress={archive}
          />
        )}
        {state === 'archived' && (
          <LinkRow {...change} icon="undo" title={t('garage.archive.restore')} onPress={actions.restore} />
        )}
        <LinkRow
          {...parting}
          icon="trash"
          tone="bad"
          title={t('garage.remove.action')}
          onPress={() => setDeleting(true)}
        />
      </Group>
      {(booked || !online) && (
        <Text variant="secondary">{t(booked ? 'garage.archive.blocked' : 'common.offline.write')}</Text>
      )}
      {deleting && (
        <DeleteDialog
          name={name}
          onDelete={actions.remove}
          onArchive={active ? actions.archive : undefined}
          onClose={() => setDeleting(false)}
        />
      )}
    </>
  );
}

import type { Car } from '@tuning/core/api/cars';
import type { DueItem } from '@tuning/core/api/dueItems';
import { formatDue } from '@tuning/core/dueText';
import { useState, type ReactElement } from 'react';
import { Badge } from '../../../components/Badge';
import { SectionCard } from '../../../components/Card';
import { Ruled } from '../../../components/Group';
import { LinkRow } from '../../../components/LinkRow';
import { Text } from '../../../components/Text';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { t } from '../../../i18n';
import { AddButton } from '../AddButton';
import { DueDialog } from './DueDialog';
import { dueTones, limitsText } from './dueLooks';

export function DueSection({ car, items }: { car: Car; items: DueItem[] }): ReactElement {
  const navigation = useAppNavigation();
  const [opened, setOpened] = useState<DueItem>();
  return (
    <SectionCard
      title={t('garage.due.title')}
      action={
        <AddButton
          what={t('garage.due.addItem')}
          onPress={() => navigation.navigate('DueForm', { carId: car.id })}
        />
      }
    >
      {items.length === 0 ? (
        <Text tone="muted">{t('garage.due.none')}</Text>
      ) : (
        <Ruled>
          {items.map((item) => (
            <LinkRow
              key={item.id}
              variant="bare"
              title={item.title}
              subtitle={limitsText(item)}
              trailing={<Badge tone={dueTones[item.state]} label={formatDue(item)} />}
              onPress={() => setOpened(item)}
            />
          ))}
        </Ruled>
      )}
      {opened && <DueDialog car={car} item={opened} onClose={() => setOpened(undefined)} />}
    </SectionCard>
  );
}

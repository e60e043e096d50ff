import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { t } from '../../i18n';

/** Sits in a section's heading without making it taller. */
export function AddButton({ what, onPress }: { what: string; onPress: () => void }): ReactElement {
  return (
    <Button
      small
      write="quiet"
      variant="ghost"
      className="-my-3 -mr-3"
      icon="plus"
      label={t('garage.add')}
      spokenLabel={what}
      onPress={onPress}
    />
  );
}

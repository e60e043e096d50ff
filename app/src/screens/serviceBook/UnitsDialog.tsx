import type { DynoUnits } from '@tuning/core/api/dyno';
import { DYNO_POWER_UNITS, TORQUE_UNITS } from '@tuning/core/dyno';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ChipField } from '../../components/ChipField';
import { Dialog } from '../../components/Dialog';
import { Text } from '../../components/Text';
import { t } from '../../i18n';

interface UnitsDialogProps {
  fileName: string;
  /** The server's question for each unit that it could not find. */
  missing: Partial<Record<keyof DynoUnits, string>>;
  onAnswer: (units: DynoUnits) => void;
  onClose: () => void;
}

/** Nothing is chosen beforehand: kW taken for hp would still draw a believable curve. */
export function UnitsDialog({ fileName, missing, onAnswer, onClose }: UnitsDialogProps): ReactElement {
  const [units, setUnits] = useState<DynoUnits>({});
  const unanswered = Boolean(
    (missing.powerUnit && !units.powerUnit) || (missing.torqueUnit && !units.torqueUnit),
  );
  return (
    <Dialog
      title={t('serviceBook.dyno.units.title')}
      onClose={onClose}
      footer={
        <Button
          write
          label={t('serviceBook.dyno.units.confirm')}
          disabled={unanswered}
          onPress={() => onAnswer(units)}
        />
      }
    >
      <Text tone="muted">{t('serviceBook.dyno.units.message', { file: fileName })}</Text>
      {missing.powerUnit !== undefined && (
        <ChipField
          label={t('serviceBook.dyno.units.powerUnit')}
          options={DYNO_POWER_UNITS.map((value) => ({ value, label: t(`serviceBook.dyno.units.${value}`) }))}
          value={units.powerUnit}
          onChange={(powerUnit) => setUnits({ ...units, powerUnit })}
        />
      )}
      {missing.torqueUnit !== undefined && (
        <ChipField
          label={t('serviceBook.dyno.units.torqueUnit')}
          options={TORQUE_UNITS.map((value) => ({ value, label: t(`serviceBook.dyno.units.${value}`) }))}
          value={units.torqueUnit}
          onChange={(torqueUnit) => setUnits({ ...units, torqueUnit })}
        />
      )}
    </Dialog>
  );
}

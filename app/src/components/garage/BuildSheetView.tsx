import type { BuildSheet, Part } from '@tuning/core/api/buildSheet';
import { formatDate } from '@tuning/core/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n';
import { stageName } from '../../utils/carText';
import { Badge } from '../Badge';
import { Ruled } from '../Group';
import { LinkRow } from '../LinkRow';
import { StatTile, TileRow } from '../StatTile';
import { Text } from '../Text';

interface BuildSheetViewProps {
  build: BuildSheet;
  /** Opens a part that the workshop did not fit. */
  onEditPart?: (part: Part) => void;
}

/** Stage, map, fuel and parts. It goes inside a SectionCard. */
export function BuildSheetView({ build, onEditPart }: BuildSheetViewProps): ReactElement {
  const { stage, mapVersion, requiredFuel, parts } = build;
  return (
    <View className="gap-2">
      {stage === 0 && mapVersion === null && requiredFuel === null ? (
        <Text>{t('garage.build.untuned')}</Text>
      ) : (
        <TileRow>
          <StatTile
            inset
            label={t('garage.build.stage')}
            value={stageName(stage)}
            tone={stage > 0 ? 'accent' : 'neutral'}
          />
          {mapVersion !== null && <StatTile inset label={t('garage.build.map')} value={mapVersion} />}
          {requiredFuel !== null && <StatTile inset label={t('garage.build.fuel')} value={requiredFuel} />}
        </TileRow>
      )}
      {parts.length === 0 && <Text tone="muted">{t('garage.build.noParts')}</Text>}
      <Ruled>
        {parts.map((part) => {
          const byWorkshop = part.source === 'workshop';
          return (
            <LinkRow
              key={part.id}
              variant="bare"
              icon={byWorkshop ? 'cog' : 'user-cog'}
              tone={byWorkshop ? 'accent' : 'info'}
              title={part.name}
              subtitle={
                part.fittedOn ? t('garage.build.fitted', { date: formatDate(part.fittedOn) }) : undefined
              }
              trailing={
                <Badge
                  label={t(`garage.build.source.${part.source}`)}
                  tone={byWorkshop ? 'accent' : 'info'}
                />
              }
              onPress={onEditPart && !byWorkshop ? () => onEditPart(part) : undefined}
            />
          );
        })}
      </Ruled>
    </View>
  );
}

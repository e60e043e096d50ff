import type { Part } from '@tuning/core/api/buildSheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { ChipField } from '../../../components/ChipField';
import { Collapsible } from '../../../components/Collapsible';
import { Field } from '../../../components/Field';
import { FieldFrame } from '../../../components/FieldFrame';
import { t } from '../../../i18n';
import { stageName } from '../../../utils/carText';
import type { CompletionForm } from './useCompletionForm';

const STAGES = [0, 1, 2, 3];
const NAMES = ['mapVersion', 'requiredFuel', 'fittedParts'];

export function BuildFields({ form, parts }: { form: CompletionForm; parts: Part[] }): ReactElement {
  const removed = form.values.removedPartIds;
  const toggle = (id: string): void =>
    form.set(
      'removedPartIds',
      removed.includes(id) ? removed.filter((other) => other !== id) : [...removed, id],
    );

  return (
    <Collapsible
      icon="microchip"
      title={t('jobs.complete.build.title')}
      subtitle={t('jobs.complete.build.subtitle')}
      forceOpen={NAMES.some((name) => name in form.errors)}
    >
      <ChipField
        label={t('garage.build.stage')}
        options={STAGES.map((stage) => ({ value: String(stage), label: stageName(stage) }))}
        {...form.bind('stage')}
      />
      <View className="flex-row flex-wrap gap-3">
        <Field label={t('garage.build.map')} className="grow basis-[8rem]" {...form.text('mapVersion')} />
        <Field label={t('garage.build.fuel')} className="grow basis-[8rem]" {...form.text('requiredFuel')} />
      </View>
      <Field
        multiline
        label={t('jobs.complete.build.fitted')}
        hint={t('jobs.complete.build.fittedHint')}
        {...form.text('fittedParts')}
      />
      {parts.length > 0 && (
        <FieldFrame label={t('jobs.complete.build.remove')}>
          <View className="flex-row flex-wrap gap-x-2">
            {parts.map(({ id, name }) => (
              <Chip
                multiple
                key={id}
                label={name}
                selected={removed.includes(id)}
                onPress={() => toggle(id)}
              />
            ))}
          </View>
        </FieldFrame>
      )}
    </Collapsible>
  );
}

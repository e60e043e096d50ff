import { formatMoment } from '@tuning/core/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { categoryIcons } from '../../../components/booking/looks';
import { Chip } from '../../../components/Chip';
import { Text } from '../../../components/Text';
import type { BookingFlow } from '../../../hooks/booking/useBookingFlow';
import { t } from '../../../i18n';
import { editDraft, STEPS, useBookingDraft } from '../../../store/bookingDraft';
import { cx } from '../../../utils/cx';

function ChosenChips({ flow: { service, car, slot, step } }: { flow: BookingFlow }): ReactElement | null {
  const locked = useBookingDraft(({ unanswered }) => unanswered !== undefined);
  const chosen = [
    service && ({ step: 'service', icon: categoryIcons[service.category], label: service.name } as const),
    car && ({ step: 'car', icon: 'car', label: car.name } as const),
    slot && ({ step: 'time', icon: 'clock', label: formatMoment(slot.start) } as const),
  ].flatMap((chip) => (chip && chip.step !== step ? [chip] : []));
  if (chosen.length === 0) return null;

  return (
    <View className="-mb-1 flex-row flex-wrap gap-x-2">
      {chosen.map((chip) => (
        <Chip
          key={chip.step}
          icon={chip.icon}
          label={chip.label}
          spokenLabel={t(`booking.flow.change.${chip.step}`, { value: chip.label })}
          disabled={locked}
          onPress={() => editDraft({ reopened: chip.step })}
        />
      ))}
    </View>
  );
}

/** The progress line, the step's question, and the choices so far as chips that go back. */
export function StepHeader({ flow }: { flow: BookingFlow }): ReactElement {
  const position = STEPS.indexOf(flow.step);
  return (
    <View className="gap-1.5">
      <View aria-hidden className="mb-1 flex-row gap-1.5">
        {STEPS.map((step, index) => (
          <View
            key={step}
            className={cx('h-1 flex-1 rounded-full', index <= position ? 'bg-accent' : 'bg-muted/30')}
          />
        ))}
      </View>
      <View aria-live="polite" className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="subject" heading={2} className="shrink">
          {t(`booking.flow.step.${flow.step}`)}
        </Text>
        <Text variant="label">{t('booking.flow.progress', { step: position + 1, steps: STEPS.length })}</Text>
      </View>
      <ChosenChips flow={flow} />
    </View>
  );
}

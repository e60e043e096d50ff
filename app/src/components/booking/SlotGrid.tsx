import type { Slot } from '@tuning/core/api/slots';
import { formatTime } from '@tuning/core/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n';
import { cx } from '../../utils/cx';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

export function placesLeft({ capacity, booked }: Slot): string {
  return booked < capacity
    ? t('booking.picker.places', { count: capacity - booked })
    : t('booking.picker.state.full');
}

export interface SlotChoice {
  onPick: (slot: Slot) => void;
  selectedId?: string;
  /** The slot that a booking being moved holds now. It is shown, and cannot be picked. */
  currentId?: string | null;
}

function SlotButton({ slot, onPick, selectedId, currentId }: SlotChoice & { slot: Slot }): ReactElement {
  const selected = slot.id === selectedId;
  const current = slot.id === currentId;
  const time = formatTime(slot.start);
  const places = current ? t('booking.picker.current') : placesLeft(slot);
  const placesTone = !current && slot.capacity - slot.booked === 1 ? 'accent' : 'muted';
  return (
    <View className="min-w-[5.5rem] basis-1/4 p-[3px] sm:basis-1/6">
      <Tappable
        label={t('booking.picker.slot', { time, places })}
        disabled={current || !slot.bookable}
        onPress={() => onPick(slot)}
        className={cx(
          'grow items-center rounded-card border px-0.5 py-2',
          selected ? 'border-accent bg-accent' : 'border-line bg-panel',
        )}
      >
        <Text variant="title" tone={selected ? 'onAccent' : 'neutral'}>
          {time}
        </Text>
        <Text variant="secondary" tone={selected ? 'onAccent' : placesTone} className="text-center">
          {places}
        </Text>
      </Tappable>
    </View>
  );
}

export function SlotGrid({ slots, ...choice }: SlotChoice & { slots: Slot[] }): ReactElement {
  return (
    <View className="-m-[3px] flex-row flex-wrap">
      {slots.map((slot) => (
        <SlotButton key={slot.id} slot={slot} {...choice} />
      ))}
    </View>
  );
}

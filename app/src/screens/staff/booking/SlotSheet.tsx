import type { ReactElement } from 'react';
import { SlotPicker, type SlotPickerProps } from '../../../components/booking/SlotPicker';
import { Sheet } from '../../../components/Sheet';

interface SlotSheetProps extends SlotPickerProps {
  title: string;
  onClose: () => void;
}

export function SlotSheet({ title, onClose, ...picker }: SlotSheetProps): ReactElement {
  return (
    <Sheet tall title={title} onClose={onClose}>
      <SlotPicker forStaff {...picker} />
    </Sheet>
  );
}

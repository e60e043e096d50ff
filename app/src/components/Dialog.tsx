import type { ReactElement } from 'react';
import { confirmDiscard } from '../store/confirm';
import { DialogFrame, type DialogFrameProps } from './DialogFrame';
import { OverlayHost } from './OverlayHost';

export interface DialogProps extends DialogFrameProps {
  /** Leave it out where the dialog is only rendered while it is open. */
  open?: boolean;
  /** Something unsaved is inside, so closing asks first. */
  dirty?: boolean;
}

export function closeWithCare({ dirty, onClose }: DialogProps): () => void {
  return async () => {
    if (!dirty || (await confirmDiscard())) onClose();
  };
}

export function Dialog(props: DialogProps): ReactElement | null {
  if (props.open === false) return null;
  return <DialogFrame {...props} onClose={closeWithCare(props)} above={<OverlayHost />} />;
}

import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, View } from 'react-native';
import { KeyboardArea } from './KeyboardArea';

interface LayerProps extends PropsWithChildren {
  label: string;
  /** The scrim, Escape and Android's back button all ask for this. */
  onClose: () => void;
}

/** A modal window over a scrim. It holds the focus, and ends where the keyboard begins. */
export function Layer({ label, onClose, children }: LayerProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      {/* It takes the first focus: a control in a sheet that is still sliding in would scroll it out of place. */}
      <View tabIndex={-1} className="flex-1 bg-black/60" onAccessibilityEscape={onClose}>
        <KeyboardArea>{children}</KeyboardArea>
      </View>
    </Modal>
  );
}

/** Closes on a tap outside. It takes no focus, as the keyboard has Escape and the close button. */
export function Scrim({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <View onStartShouldSetResponder={() => true} onResponderRelease={onPress} className="absolute inset-0" />
  );
}

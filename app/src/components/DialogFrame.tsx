import { Modal, ModalBody, ModalFooter, ModalHeader } from '@gluestack-ui/themed/build/components/Modal';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../i18n';
import { GluestackTheme } from '../theme/GluestackTheme';
import { IconButton } from './IconButton';
import { Layer, Scrim } from './Layer';
import { Text } from './Text';

// Gluestack's own overlay cannot be given a name, and hides the screen's contexts from its content.
const inOurLayer = { _experimentalOverlay: true };

export interface DialogFrameProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** Buttons. They stay in view above the keyboard while the content scrolls. */
  footer?: ReactNode;
}

export function DialogFrame({
  title,
  onClose,
  footer,
  children,
  above,
}: DialogFrameProps & { above?: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Layer label={title} onClose={onClose}>
      <View className="flex-1 items-center justify-center p-4" style={{ paddingTop: insets.top + 16 }}>
        <Scrim onPress={onClose} />
        <GluestackTheme>
          <Modal isOpen {...inOurLayer} onClose={onClose}>
            <ModalHeader>
              <Text variant="hero" heading={2} className="flex-1 py-2">
                {title}
              </Text>
              <IconButton icon="times" tone="muted" label={t('common.close')} onPress={onClose} />
            </ModalHeader>
            <ModalBody keyboardShouldPersistTaps="handled">
              <View className="gap-3 px-5 pb-2">{children}</View>
            </ModalBody>
            <ModalFooter>{footer}</ModalFooter>
          </Modal>
        </GluestackTheme>
      </View>
      {above}
    </Layer>
  );
}

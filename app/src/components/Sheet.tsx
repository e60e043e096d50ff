import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../i18n';
import { maxWidths } from '../theme/tokens';
import { closeWithCare, type DialogProps } from './Dialog';
import { IconButton } from './IconButton';
import { Layer, Scrim } from './Layer';
import { OverlayHost } from './OverlayHost';
import { Text } from './Text';

const TALL = ['92%'];
const SLIDE = { duration: 220 };

function Grip(): ReactElement {
  return (
    // It overlaps the content, which would leave a hairline between them at some heights.
    <View className="-mb-px items-center rounded-t-chip bg-panel pb-1 pt-3">
      <View className="h-1 w-10 rounded-full bg-muted/50" />
    </View>
  );
}

interface SheetProps extends DialogProps {
  /** Nearly the full height whatever the content, for a list that is being searched. */
  tall?: boolean;
  /** Pinned under the title of a tall sheet. */
  top?: ReactNode;
  /** It has slid in, so a field in it can take the focus. */
  onOpened?: () => void;
}

function OpenSheet(props: SheetProps): ReactElement {
  const { title, tall, top, footer, dirty, onOpened, onClose, children } = props;
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const close = closeWithCare(props);

  return (
    <Layer label={title} onClose={close}>
      <GestureHandlerRootView style={{ flex: 1 }}>
        <Scrim onPress={close} />
        <BottomSheet
          snapPoints={tall ? TALL : undefined}
          enableDynamicSizing={!tall}
          enablePanDownToClose={!dirty}
          enableContentPanningGesture={false}
          animationConfigs={SLIDE}
          topInset={insets.top + 12}
          onChange={(index) => index >= 0 && onOpened?.()}
          onClose={onClose}
          handleComponent={Grip}
          backgroundComponent={null}
          // Left on, the sheet would be one "adjustable" element that hides its content from screen readers.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          style={{ marginHorizontal: Math.max(0, (width - maxWidths.form) / 2) }}
        >
          <View className="absolute -bottom-24 left-0 right-0 top-0 bg-panel" />
          <BottomSheetScrollView keyboardShouldPersistTaps="handled" stickyHeaderIndices={[0]}>
            <View className="bg-panel">
              <View className="flex-row items-center pl-4 pr-1.5">
                <Text variant="hero" heading={2} className="flex-1">
                  {title}
                </Text>
                <IconButton icon="times" tone="muted" label={t('common.close')} onPress={close} />
              </View>
              {top ? <View className="px-4 pb-2">{top}</View> : null}
            </View>
            <View className="gap-3 px-4 pt-1" style={{ paddingBottom: insets.bottom + 16 }}>
              {children}
              {footer}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
      <OverlayHost />
    </Layer>
  );
}

/** Slides up from the foot, as tall as its content. */
export function Sheet(props: SheetProps): ReactElement | null {
  return props.open === false ? null : <OpenSheet {...props} />;
}

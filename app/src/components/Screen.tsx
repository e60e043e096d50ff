import { useIsFocused, useNavigation } from '@react-navigation/native';
import {
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../i18n';
import { cx } from '../utils/cx';
import { Backdrop } from './Backdrop';
import { IconButton } from './IconButton';
import { KeyboardArea } from './KeyboardArea';
import { OfflineBanner } from './OfflineBanner';
import { Text } from './Text';
import { useFocusedFieldInView } from './useFocusedFieldInView';
import { useRefreshControl } from './useRefreshControl';

const widthClass = { narrow: 'max-w-narrow', form: 'max-w-form', list: 'max-w-list' };

/** How far the round Book button stands above the tab bar. */
const BOOK_BUTTON_RISE = 16;

interface ScreenProps extends PropsWithChildren {
  /** Without it there is no header bar. */
  title?: string;
  /** Icon buttons at the right of the header. */
  actions?: ReactNode;
  /** Replaces going back, and gives a tab a back button. */
  onBack?: () => void;
  /** Pinned under the header. */
  top?: ReactNode;
  /** Pinned at the foot, above the keyboard. */
  footer?: ReactNode;
  width?: keyof typeof widthClass;
  /** False when the content scrolls itself, as a PagedList does. */
  scroll?: boolean;
  scrollRef?: RefObject<ScrollView | null>;
  onRefresh?: () => unknown;
}

export function Screen(props: ScreenProps): ReactElement {
  const ownScrollRef = useRef<ScrollView>(null);
  const {
    title,
    actions,
    top,
    footer,
    width = 'form',
    scroll = true,
    scrollRef = ownScrollRef,
    children,
  } = props;
  const content = useRef<View>(null);
  const fieldInView = useFocusedFieldInView(scrollRef, content);
  const navigation = useNavigation();
  const focused = useIsFocused();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(props.onRefresh);
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const isTab = navigation.getState()?.type === 'tab';
  const onBack = props.onBack ?? (!isTab && navigation.canGoBack() ? navigation.goBack : undefined);
  const column = cx('w-full self-center', widthClass[width]);
  const foot = isTab ? BOOK_BUTTON_RISE : insets.bottom;

  return (
    // A browser would otherwise let the keyboard reach the screens that lie behind this one.
    <View
      className={cx('flex-1 bg-page', !focused && 'web:invisible')}
      style={{ paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <Backdrop />
      <KeyboardArea>
        <View
          className={cx(title !== undefined && 'border-b border-line bg-panel')}
          style={{ paddingTop: insets.top }}
        >
          {title !== undefined && (
            <View
              className={cx(column, 'min-h-14 flex-row items-center gap-1 pr-2', onBack ? 'pl-1.5' : 'pl-4')}
            >
              {onBack && <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />}
              <Text variant="hero" heading={1} numberOfLines={2} className="flex-1 py-1">
                {title}
              </Text>
              {actions}
            </View>
          )}
        </View>
        <OfflineBanner />
        {top ? <View className={cx(column, 'gap-2 px-4 pt-3')}>{top}</View> : null}
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            role="main"
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerClassName="grow"
            {...fieldInView}
          >
            <View
              ref={content}
              collapsable={false}
              className={cx(column, 'grow gap-3 p-4')}
              style={{ paddingBottom: 16 + (footer ? 0 : foot) }}
            >
              {children}
            </View>
          </ScrollView>
        ) : (
          <View role="main" className={cx(column, 'flex-1')}>
            {children}
          </View>
        )}
        {footer ? (
          <View className="border-t border-line bg-panel" style={{ paddingBottom: foot }}>
            <View className={cx(column, 'gap-2 px-4 py-3')}>{footer}</View>
          </View>
        ) : null}
      </KeyboardArea>
    </View>
  );
}

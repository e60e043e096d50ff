import { useRef, type RefObject } from 'react';
import { Platform, TextInput, type ScrollView, type ScrollViewProps, type View } from 'react-native';

/** Room for the error or hint under a field. */
const NOTE_HEIGHT = 32;

/**
 * Props for a ScrollView that the keyboard shortens. Android and browsers then scroll to the focused field
 * by themselves, but iOS leaves it where it was, behind the keyboard.
 */
export function useFocusedFieldInView(
  scroll: RefObject<ScrollView | null>,
  content: RefObject<View | null>,
): Pick<ScrollViewProps, 'onScroll' | 'onLayout'> {
  const offset = useRef(0);
  if (Platform.OS !== 'ios') return {};
  return {
    onScroll: ({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y),
    onLayout({ nativeEvent: { layout } }) {
      if (!content.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_x, top, _width, height) => {
        const y = Math.min(top, top + height + NOTE_HEIGHT - layout.height);
        if (y > offset.current) scroll.current?.scrollTo({ y, animated: false });
      });
    },
  };
}

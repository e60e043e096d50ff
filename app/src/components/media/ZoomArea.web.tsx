import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { swipeStep, type ZoomAreaProps } from './zoomAreaProps';

/** A browser zooms by itself, so only the swipe is handled here. */
export function ZoomArea({ onSwipe, children }: ZoomAreaProps): ReactElement {
  const startX = useRef(0);
  return (
    <View
      className="flex-1 touch-pinch-zoom"
      onPointerDown={({ nativeEvent }) => (startX.current = nativeEvent.clientX)}
      onPointerUp={({ nativeEvent }) => onSwipe(swipeStep(nativeEvent.clientX - startX.current))}
    >
      {children}
    </View>
  );
}

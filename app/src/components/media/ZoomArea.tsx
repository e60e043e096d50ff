import type { ReactElement } from 'react';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { swipeStep, type ZoomAreaProps } from './zoomAreaProps';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Pinch or double-tap to zoom. A drag moves a zoomed photo, and otherwise turns to the next. */
export function ZoomArea({ onSwipe, children }: ZoomAreaProps): ReactElement {
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  function settleAt(target: number): void {
    scale.set(withTiming(target));
    x.set(withTiming(0));
    y.set(withTiming(0));
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) =>
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)),
  );
  const drag = Gesture.Pan()
    .runOnJS(true)
    .onChange(({ changeX, changeY }) => {
      x.set(x.get() + changeX);
      if (scale.get() > 1) y.set(y.get() + changeY);
    })
    .onEnd(({ translationX }) => {
      if (scale.get() > 1) return;
      settleAt(1);
      onSwipe(swipeStep(translationX));
    });
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .onEnd(() => settleAt(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));

  const placement = useAnimatedStyle(() => ({
    flex: 1,
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));

  return (
    // Android draws a modal outside the app's own gesture root.
    <GestureHandlerRootView style={{ flex: 1, overflow: 'hidden' }}>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
        <Animated.View style={placement}>{children}</Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

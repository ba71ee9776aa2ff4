import { type PropsWithChildren, useEffect, useState } from 'react';
import { Animated, PanResponder, StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

const MIN_DRAG_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 56;
/** The content follows the finger at this fraction of its travel. */
const DRAG_RATIO = 0.4;

interface SwipeAreaProps extends PropsWithChildren {
  /** `step` is 1 for a swipe to the left and -1 for a swipe to the right. */
  onSwipe(step: number): void;
}

export function SwipeArea({ onSwipe, children }: SwipeAreaProps) {
  const navigation = useAppNavigation();
  const handleSwipe = useLatestCallback(onSwipe);
  // From iOS 26 a swipe to the right anywhere goes back, unless it is limited to the edge.
  useEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);

  const [{ panHandlers, style }] = useState(() => {
    const translateX = new Animated.Value(0);
    const responder = PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
        Math.abs(dx) > Math.max(MIN_DRAG_DISTANCE, 2 * Math.abs(dy)),
      onPanResponderMove: (_, { dx }) => translateX.setValue(dx * DRAG_RATIO),
      onPanResponderTerminationRequest: () => false,
      onPanResponderTerminate: () => translateX.setValue(0),
      onPanResponderRelease(_, { dx }) {
        translateX.setValue(0);
        if (Math.abs(dx) >= MIN_SWIPE_DISTANCE) handleSwipe(-Math.sign(dx));
      },
    });
    return {
      panHandlers: responder.panHandlers,
      style: [styles.area, { transform: [{ translateX }] }],
    };
  });

  return (
    <Animated.View {...panHandlers} style={style}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ area: { flex: 1, userSelect: 'none' } });

import { useMemo, useRef, useState } from 'react';
import { type GestureResponderEvent, PanResponder } from 'react-native';
import { applyTouchMove, NO_ZOOM, type Viewport } from './zoom';

const TOGGLED_SCALE = 2.5;
const DOUBLE_TAP_INTERVAL_MS = 300;
const MIN_DRAG_DISTANCE = 4;

const getTouchPoints = (event: GestureResponderEvent) =>
  event.nativeEvent.touches.map(touch => ({ x: touch.pageX, y: touch.pageY }));

/** Pinch, drag and double tap for a picture that fills the window. */
export function useZoomGestures(viewport: Viewport) {
  const [zoom, setZoom] = useState(NO_ZOOM);
  const previousPointsRef = useRef<ReturnType<typeof getTouchPoints>>([]);
  const lastTapTimeRef = useRef(-Infinity);
  const isZoomed = zoom.scale > 1;

  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        // One finger on an unzoomed picture is left to the pager.
        onMoveShouldSetPanResponder: (_event, { numberActiveTouches, dx, dy }) =>
          numberActiveTouches > 1 || (isZoomed && Math.hypot(dx, dy) > MIN_DRAG_DISTANCE),
        onPanResponderGrant(event) {
          previousPointsRef.current = getTouchPoints(event);
        },
        onPanResponderMove(event) {
          const previousPoints = previousPointsRef.current;
          const points = getTouchPoints(event);
          previousPointsRef.current = points;
          setZoom(current => applyTouchMove(current, previousPoints, points, viewport));
        },
        onPanResponderTerminationRequest: () => false,
      }),
    [isZoomed, viewport],
  );

  const toggleZoom = () => setZoom(isZoomed ? NO_ZOOM : { ...NO_ZOOM, scale: TOGGLED_SCALE });

  function handleTap({ timeStamp }: GestureResponderEvent) {
    if (timeStamp - lastTapTimeRef.current < DOUBLE_TAP_INTERVAL_MS) toggleZoom();
    lastTapTimeRef.current = timeStamp;
  }

  return { zoom, isZoomed, panHandlers, handleTap, toggleZoom, resetZoom: () => setZoom(NO_ZOOM) };
}

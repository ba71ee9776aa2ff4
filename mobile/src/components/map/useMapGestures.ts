import {
  type Camera,
  createProjection,
  moveCamera,
  type Viewport,
} from '@hoverbook/core/geo/camera';
import type { Point } from '@hoverbook/core/geo/mercator';
import { useRef, useState } from 'react';
import type { GestureResponderEvent, View } from 'react-native';
import type { MapSurfaceProps } from '../../device/mapSurface';
import { DRAWN_MARGIN } from './drawnViewport';

const MAX_TAP_MOVEMENT = 6;
const MIN_LAYER_SCALE = 0.75;
const MAX_LAYER_SCALE = 1.5;

/** The midpoint of the first two fingers, in page points, and the distance between them. */
type TouchSample = Point & { spread: number };

function readTouches({ nativeEvent }: GestureResponderEvent): TouchSample {
  const [first = nativeEvent, second = first] = nativeEvent.touches;
  return {
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    spread: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
  };
}

/** The transform that makes layers drawn for `viewport` look as if they were drawn for `camera`. */
function getLayerOffset(viewport: Viewport, camera: Camera) {
  const { x, y } = createProjection({ ...viewport, ...camera }).getPoint(viewport.center);
  return {
    x: x - viewport.width / 2,
    y: y - viewport.height / 2,
    scale: 2 ** (camera.zoom - viewport.zoom),
  };
}

function needsRedraw(viewport: Viewport, camera: Camera): boolean {
  const { x, y, scale } = getLayerOffset(viewport, camera);
  return Math.hypot(x, y) > DRAWN_MARGIN || scale < MIN_LAYER_SCALE || scale > MAX_LAYER_SCALE;
}

/** Tap, drag and pinch. A gesture transforms the drawn layers, and redraws them only as needed. */
export function useMapGestures({ viewport, onCameraChange, onPress }: MapSurfaceProps) {
  const surfaceRef = useRef<View>(null);
  const pageOriginRef = useRef<Point>({ x: 0, y: 0 });
  const lastSampleRef = useRef<TouchSample>({ x: 0, y: 0, spread: 0 });
  // Several moves can arrive between two renders, so the handlers read the ref and not the state.
  const gestureCameraRef = useRef<Camera>(undefined);
  const [gestureCamera, setGestureCamera] = useState<Camera>();

  function updateGestureCamera(camera: Camera | undefined) {
    gestureCameraRef.current = camera;
    setGestureCamera(camera);
  }

  function recordTouches(event: GestureResponderEvent) {
    lastSampleRef.current = readTouches(event);
  }

  function isDragOrPinch(event: GestureResponderEvent): boolean {
    const { x, y, spread } = readTouches(event);
    const start = lastSampleRef.current;
    return spread > 0 || Math.hypot(x - start.x, y - start.y) > MAX_TAP_MOVEMENT;
  }

  function getSurfacePoint({ x, y }: Point): Point {
    return { x: x - pageOriginRef.current.x, y: y - pageOriginRef.current.y };
  }

  function handleMove(event: GestureResponderEvent) {
    if (!gestureCameraRef.current && !isDragOrPinch(event)) return;
    const previous = lastSampleRef.current;
    const current = readTouches(event);
    lastSampleRef.current = current;
    const isPinch = previous.spread > 0 && current.spread > 0;
    const camera = moveCamera(
      { ...viewport, ...gestureCameraRef.current },
      getSurfacePoint(previous),
      getSurfacePoint(current),
      isPinch ? Math.log2(current.spread / previous.spread) : 0,
    );
    updateGestureCamera(camera);
    if (needsRedraw(viewport, camera)) onCameraChange(camera);
  }

  function endGesture() {
    if (gestureCameraRef.current) onCameraChange(gestureCameraRef.current);
    updateGestureCamera(undefined);
  }

  return {
    layerOffset: getLayerOffset(viewport, gestureCamera ?? viewport),
    responderProps: {
      ref: surfaceRef,
      // The capture phase also sees a touch that starts on a pin and may become a drag.
      onStartShouldSetResponderCapture(event: GestureResponderEvent) {
        recordTouches(event);
        surfaceRef.current?.measure((_x, _y, _width, _height, pageX, pageY) => {
          pageOriginRef.current = { x: pageX, y: pageY };
        });
        return false;
      },
      onStartShouldSetResponder: () => true,
      onMoveShouldSetResponderCapture: isDragOrPinch,
      onResponderTerminationRequest: () => false,
      // The midpoint jumps when a finger is added or lifted, which must not move the map.
      onResponderStart: recordTouches,
      onResponderEnd: recordTouches,
      onResponderMove: handleMove,
      onResponderTerminate: endGesture,
      onResponderRelease({ nativeEvent: { locationX, locationY } }: GestureResponderEvent) {
        if (gestureCameraRef.current) endGesture();
        else onPress(createProjection(viewport).getCoordinate({ x: locationX, y: locationY }));
      },
    },
  };
}

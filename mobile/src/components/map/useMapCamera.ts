import {
  type Camera,
  clampCamera,
  fitCamera,
  type MapArea,
  type Size,
} from '@hoverbook/core/geo/camera';
import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

/** The camera fits `area` until the user moves it, and again whenever `area` changes. */
export function useMapCamera(
  area: MapArea,
  coveredHeight: number,
  onCameraChange?: (camera: Camera) => void,
) {
  const windowWidth = useWindowDimensions().width;
  const [size, setSize] = useState<Size>({ width: windowWidth, height: windowWidth });
  const [movedCamera, setMovedCamera] = useState<Camera>();

  const areaKey = `${area.center.lat}/${area.center.lng}/${area.radiusKm}`;
  const [fittedAreaKey, setFittedAreaKey] = useState(areaKey);
  if (areaKey !== fittedAreaKey) {
    setFittedAreaKey(areaKey);
    setMovedCamera(undefined);
  }

  const fittedCamera = fitCamera(area, size, coveredHeight);
  return {
    viewport: { ...size, ...(movedCamera ?? fittedCamera) },
    isMoved: movedCamera !== undefined,
    setCamera(camera: Camera) {
      const clampedCamera = clampCamera(camera, size);
      setMovedCamera(clampedCamera);
      onCameraChange?.(clampedCamera);
    },
    resetCamera() {
      setMovedCamera(undefined);
      onCameraChange?.(fittedCamera);
    },
    handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
      // A screen that is covered by another may report an empty layout.
      if (layout.width * layout.height > 0) setSize({ width: layout.width, height: layout.height });
    },
  };
}

import type { Camera, Size, Viewport } from '@hoverbook/core/geo/camera';
import type { Coordinate } from '@hoverbook/core/geo/coordinate';
import type { ComponentType, ReactElement } from 'react';

/** A polygon if it has a `fillColor`, and otherwise a line. */
export interface MapShape {
  key: string;
  coordinates: Coordinate[];
  fillColor?: string;
  stroke?: { color: string; width: number };
}

export interface MapMarker extends Size {
  /** Changes whenever `content` looks different, because Android draws a marker as a bitmap. */
  key: string;
  coordinate: Coordinate;
  /** Where `coordinate` is on the marker's vertical axis: 0 at the top and 1 at the bottom. */
  anchorY: number;
  content: ReactElement;
  action?: { label: string; onPress(): void };
}

/** What a surface draws over the bundled tiles. Later shapes and markers cover earlier ones. */
export interface MapSurfaceProps {
  viewport: Viewport;
  tileRootUrl: string;
  shapes: MapShape[];
  markers: MapMarker[];
  onCameraChange(camera: Camera): void;
  onPress(coordinate: Coordinate): void;
}

export interface MapSupport {
  /** The address of the bundled `map-tiles` directory. */
  tileRootUrl: string;
  /** Null where react-native-maps cannot run. The app then uses its own `TileSurface`. */
  NativeSurface: ComponentType<MapSurfaceProps> | null;
  /** The 审图号 that a map published in China must display. */
  approvalNumber?: string;
}

import type { Viewport } from '@hoverbook/core/geo/camera';

/** The map is drawn this many points past each edge, so that a drag has something to reveal. */
export const DRAWN_MARGIN = 120;

export function getDrawnViewport(viewport: Viewport): Viewport {
  return {
    ...viewport,
    width: viewport.width + 2 * DRAWN_MARGIN,
    height: viewport.height + 2 * DRAWN_MARGIN,
  };
}

import { APP_MARK } from '../../mobile/src/theme/appMark';
import { lightTheme } from '../../mobile/src/theme/themes';

export interface Shape {
  pathData: string;
  color: string;
  paint: 'fill' | 'stroke';
}

/** Shapes centred on a square canvas. `canvasSize` is in the units of `APP_MARK`. */
export interface Artwork {
  shapes: Shape[];
  canvasSize: number;
}

const { colors } = lightTheme;

export const ICON_BACKGROUND_COLOR = colors.heroStart;

export const MARK_SHAPES: Shape[] = [
  { pathData: APP_MARK.droneStrokes, color: colors.onHero, paint: 'stroke' },
  { pathData: APP_MARK.droneBody, color: colors.onHero, paint: 'fill' },
  { pathData: APP_MARK.bookPages, color: colors.heroHighlight, paint: 'fill' },
];

function createRoundedSquarePath(size: number, radius: number): string {
  const arc = `A${radius} ${radius} 0 0 1`;
  const edgeEnd = size - radius;
  return [
    `M${radius} 0`,
    `H${edgeEnd}${arc} ${size} ${radius}`,
    `V${edgeEnd}${arc} ${edgeEnd} ${size}`,
    `H${radius}${arc} 0 ${edgeEnd}`,
    `V${radius}${arc} ${radius} 0Z`,
  ].join('');
}

/** The mark on its rounded square, as the AppMark component draws it. */
export const LOGO_SHAPES: Shape[] = [
  {
    pathData: createRoundedSquarePath(APP_MARK.size, APP_MARK.size / 4),
    color: ICON_BACKGROUND_COLOR,
    paint: 'fill',
  },
  ...MARK_SHAPES,
];

export function renderSvg({ shapes, canvasSize }: Artwork, sizePx: number): Buffer {
  const origin = (APP_MARK.size - canvasSize) / 2;
  const paths = shapes.map(({ pathData, color, paint }) =>
    paint === 'fill'
      ? `<path d="${pathData}" fill="${color}"/>`
      : `<path d="${pathData}" fill="none" stroke="${color}"/>`,
  );
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
      viewBox="${origin} ${origin} ${canvasSize} ${canvasSize}"
      stroke-width="${APP_MARK.strokeWidth}" stroke-linecap="round">${paths.join('')}</svg>`,
  );
}

export function renderVectorDrawable({ shapes, canvasSize }: Artwork, sizeDp: number): string {
  const offset = (canvasSize - APP_MARK.size) / 2;
  const strokeStyle = `android:strokeWidth="${APP_MARK.strokeWidth}" android:strokeLineCap="round"`;
  const paths = shapes.map(({ pathData, color, paint }) =>
    paint === 'fill'
      ? `<path android:fillColor="${color}" android:pathData="${pathData}" />`
      : `<path android:strokeColor="${color}" ${strokeStyle} android:pathData="${pathData}" />`,
  );
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${sizeDp}dp"
    android:height="${sizeDp}dp"
    android:viewportWidth="${canvasSize}"
    android:viewportHeight="${canvasSize}">
    <group android:translateX="${offset}" android:translateY="${offset}">
        ${paths.join('\n        ')}
    </group>
</vector>`;
}

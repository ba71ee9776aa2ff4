import type { AircraftType } from '@hoverbook/core/exam/categories';
import { memo } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../../theme/ThemeContext';

interface Shape {
  rotors: { cx: number; cy: number; r: number }[];
  framePath: string;
  bodyPath: string;
  noseY: number;
}

function createQuadRotors(offset: number, r: number): Shape['rotors'] {
  return [-offset, offset].flatMap(cx => [-offset, offset].map(cy => ({ cx, cy, r })));
}

const WINGED_SHAPE: Shape = {
  rotors: [],
  framePath: 'M-5 15H5',
  bodyPath: 'M0 -14Q3 -12 3 -3L21 -1V2L2 3L0 15L-2 3L-21 2V-1L-3 -3Q-3 -12 0 -14Z',
  noseY: -15,
};

const SHAPES: Record<AircraftType, Shape> = {
  multirotor: {
    rotors: createQuadRotors(9, 6.5),
    framePath: 'M-9 -9L9 9M9 -9L-9 9',
    bodyPath: 'M0 -8Q4 -7 4 -2V4Q4 7 0 7Q-4 7 -4 4V-2Q-4 -7 0 -8Z',
    noseY: -15,
  },
  helicopter: {
    rotors: [{ cx: 0, cy: 0, r: 14 }],
    framePath: 'M0 0V19M2.5 16V22M-12 -6L12 6',
    bodyPath: 'M0 -11Q4.5 -8 4 0Q3.5 6 0 7Q-3.5 6 -4 0Q-4.5 -8 0 -11Z',
    noseY: -16,
  },
  vtol: {
    ...WINGED_SHAPE,
    rotors: createQuadRotors(9, 5),
    framePath: `${WINGED_SHAPE.framePath}M-9 -9V9M9 -9V9`,
  },
  'fixed-wing': WINGED_SHAPE,
};

/** Seen from above, centred on the origin, with an arrow at the nose pointing up. */
export const AircraftGlyph = memo(function AircraftGlyph({ aircraft }: { aircraft: AircraftType }) {
  const { colors } = useTheme();
  const { rotors, framePath, bodyPath, noseY } = SHAPES[aircraft];
  return (
    <G>
      <G fill={colors.heroStart} fillOpacity={0.7} stroke={colors.onHero} strokeWidth={0.8}>
        {rotors.map((rotor, index) => (
          <Circle key={index} {...rotor} />
        ))}
      </G>
      <Path d={framePath} stroke={colors.onHero} strokeWidth={1.8} strokeLinecap="round" />
      <Path d={bodyPath} fill={colors.onHero} />
      <Path d={`M0 ${noseY - 7}l4 7l-4 -2l-4 2Z`} fill={colors.rating} />
    </G>
  );
});

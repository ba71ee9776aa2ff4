import Svg, { Circle, G, Path } from 'react-native-svg';
import { Column } from '../../components/Layout';
import { useTheme } from '../../theme/ThemeContext';

const WIDTH = 240;
const HEIGHT = 176;
const RING_RADII = [30, 58, 86];
const DRONE_POINTS = ['-74,-40', '46,-38', '78,40', '-36,48'];
const ROTOR_POINTS = ['-6,-6', '6,-6', '6,6', '-6,6'];

/** Range rings around the user, with drones on them. */
export function RadarPicture() {
  const { colors } = useTheme();
  return (
    <Column aria-hidden align="center">
      <Svg
        width={WIDTH}
        height={HEIGHT}
        viewBox={`${-WIDTH / 2} ${-HEIGHT / 2} ${WIDTH} ${HEIGHT}`}
      >
        {RING_RADII.map(ringRadius => (
          <Circle
            key={ringRadius}
            r={ringRadius}
            fill={colors.onHero}
            fillOpacity={0.04}
            stroke={colors.heroBorder}
          />
        ))}
        <Path
          d="M0 0 L29.4 -80.8 A86 86 0 0 1 84.7 -14.9 Z"
          fill={colors.heroHighlight}
          fillOpacity={0.18}
        />
        <Path d="M0 0 L84.7 -14.9" stroke={colors.heroHighlight} strokeWidth={1.5} />
        <Circle r={7} fill={colors.heroHighlight} />
        {DRONE_POINTS.map(dronePoint => (
          <G key={dronePoint} transform={`translate(${dronePoint})`}>
            <Circle r={17} fill={colors.onHero} />
            <Path
              d="M-6 -6 L6 6 M6 -6 L-6 6"
              stroke={colors.heroStart}
              strokeWidth={2}
              strokeLinecap="round"
            />
            {ROTOR_POINTS.map(rotorPoint => (
              <Circle
                key={rotorPoint}
                transform={`translate(${rotorPoint})`}
                r={4}
                fill="none"
                stroke={colors.heroStart}
                strokeWidth={1.4}
              />
            ))}
          </G>
        ))}
      </Svg>
    </Column>
  );
}

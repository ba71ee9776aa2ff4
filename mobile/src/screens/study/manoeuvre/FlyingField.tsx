import { formatBearing } from '@hoverbook/core/common/angles';
import { HORIZONTAL_TOLERANCE_METRES } from '@hoverbook/core/exam/manoeuvres/manoeuvre';
import { memo, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text as SvgText, type TextProps } from 'react-native-svg';
import { HeroGradient } from '../../../components/HeroGradient';
import { manoeuvreStrings } from '../../../i18n/manoeuvreStrings';
import { useStrings } from '../../../i18n/strings';
import { useTheme } from '../../../theme/ThemeContext';
import { fontFamily, typography } from '../../../theme/tokens';

/** The opacity of the area within the position tolerance. */
export const BAND_OPACITY = 0.16;

// In SVG units, with the origin on the centre cone.
const BOUNDS = { x: -160, y: -122, width: 320, height: 244 };
const VIEW_BOX = `${BOUNDS.x} ${BOUNDS.y} ${BOUNDS.width} ${BOUNDS.height}`;
const GRID_SPACING = 20;
const GRID_PATH = Array.from({ length: BOUNDS.width / GRID_SPACING }, (_, index) => {
  const offset = BOUNDS.x + index * GRID_SPACING;
  return `M${offset} ${BOUNDS.y}v${BOUNDS.height}M${BOUNDS.x} ${offset}h${BOUNDS.width}`;
}).join('');

export function FieldLabel(props: TextProps) {
  return (
    <SvgText
      fill={useTheme().colors.onHeroSecondary}
      fontFamily={fontFamily.regular}
      fontSize={typography.badge.fontSize}
      {...props}
    />
  );
}

const Ground = memo(function Ground() {
  const t = useStrings(manoeuvreStrings);
  const { colors } = useTheme();
  return (
    <G>
      <HeroGradient {...BOUNDS} />
      <Path d={GRID_PATH} stroke={colors.onHero} strokeOpacity={0.05} />
      <Circle cy={101} r={3.5} fill={colors.onHero} />
      <Path d="M-7 113Q-7 106 0 106Q7 106 7 113Z" fill={colors.onHero} />
      <FieldLabel x={11} y={112}>
        {t('pilot')}
      </FieldLabel>
      <FieldLabel x={-146} y={-103}>
        {t('heading')}
      </FieldLabel>
      <Rect
        x={134}
        y={-112}
        width={12}
        height={10}
        rx={2}
        fill={colors.onHero}
        fillOpacity={BAND_OPACITY}
        stroke={colors.heroBorder}
      />
      <FieldLabel x={129} y={-103} textAnchor="end">
        {t('positionLimit', { metres: HORIZONTAL_TOLERANCE_METRES })}
      </FieldLabel>
    </G>
  );
});

interface FlyingFieldProps extends PropsWithChildren {
  seconds: number;
  headingDegrees: number;
}

/** The flying field from above, with the pilot at the bottom. Children are SVG elements. */
export function FlyingField({ seconds, headingDegrees, children }: FlyingFieldProps) {
  const t = useStrings(manoeuvreStrings);
  const heading = formatBearing(headingDegrees);
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={t('topView', { heading })} style={styles.field}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX} preserveAspectRatio="xMidYMid slice">
        <Ground />
        {children}
        <FieldLabel
          x={-146}
          y={-85}
          fill={colors.onHero}
          fontFamily={fontFamily.bold}
          fontSize={typography.subheading.fontSize}
        >
          {heading}
        </FieldLabel>
        <FieldLabel x={146} y={112} textAnchor="end">
          {t('seconds', { count: Math.floor(seconds) })}
        </FieldLabel>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ field: { aspectRatio: BOUNDS.width / BOUNDS.height } });

import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline, Rect, Text as SvgText } from 'react-native-svg';
import { mockStrings } from '../../../i18n/mockStrings';
import { useStrings } from '../../../i18n/strings';
import { useTheme } from '../../../theme/ThemeContext';
import { size, space, typography } from '../../../theme/tokens';

const PLOT_INSET = space.xl;
const LABEL_WIDTH = space.xl;
const LABEL_FONT = { fontFamily: typography.badge.fontFamily, fontSize: typography.badge.fontSize };

interface ScoreTrendProps {
  /** At least two, oldest first. */
  scores: number[];
  passScore: number;
}

export function ScoreTrend({ scores, passScore }: ScoreTrendProps) {
  const t = useStrings(mockStrings);
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const minScore = Math.min(...scores, passScore) - 1;
  const getY = (score: number) =>
    PLOT_INSET + ((100 - score) / (100 - minScore)) * (size.chartHeight - PLOT_INSET - space.sm);
  const points = scores.map((score, index) => ({
    score,
    x: PLOT_INSET + (index / (scores.length - 1)) * (width - 2 * PLOT_INSET),
    y: getY(score),
  }));
  return (
    <View
      accessible
      role="img"
      aria-label={t('trendLabel', { scores: scores.join(', ') })}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      <Svg width={width} height={size.chartHeight}>
        <Line
          x1={0}
          x2={width}
          y1={getY(passScore)}
          y2={getY(passScore)}
          stroke={colors.success}
          strokeDasharray={[space.xs, space.xs]}
        />
        {/* Masks the pass line behind each label. */}
        {points.map(({ x, y }, index) => (
          <Rect
            key={index}
            x={x - LABEL_WIDTH / 2}
            y={y - space.sm - LABEL_FONT.fontSize}
            width={LABEL_WIDTH}
            height={LABEL_FONT.fontSize + space.xxs}
            fill={colors.card}
          />
        ))}
        <Polyline
          points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={colors.accent}
          strokeWidth={size.thickBorder}
          strokeLinejoin="round"
        />
        {points.map(({ score, x, y }, index) => (
          <Fragment key={index}>
            <Circle
              cx={x}
              cy={y}
              r={space.xs}
              fill={colors.card}
              stroke={colors.accent}
              strokeWidth={size.thickBorder}
            />
            <SvgText {...LABEL_FONT} x={x} y={y - space.sm} textAnchor="middle" fill={colors.text}>
              {score}
            </SvgText>
          </Fragment>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ chart: { height: size.chartHeight, overflow: 'hidden' } });

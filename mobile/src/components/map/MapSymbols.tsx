import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { createStyles, useTheme } from '../../theme/ThemeContext';
import type { ToneName } from '../../theme/themes';
import { mapSize, radius, size, space } from '../../theme/tokens';
import { Icon } from '../Icon';
import { Column } from '../Layout';
import { Text } from '../Text';
import type { PositionedLabel } from './placeLabels';
import { useMapColors } from './useMapColors';

interface PinSymbolProps {
  icon: LucideIcon;
  tone?: ToneName;
  pinCount?: number;
  isSelected?: boolean;
}

/** A round pin whose tip is at the bottom center of its parent. */
export function PinSymbol({ icon, tone = 'blue', pinCount = 1, isSelected }: PinSymbolProps) {
  const styles = useStyles();
  const backgroundColor = useTheme().tones[tone].text;
  const diameter = isSelected ? mapSize.selectedPin : mapSize.pin;
  return (
    <Column flex align="center" justify="flex-end">
      <View style={[styles.pinHead, { width: diameter, height: diameter, backgroundColor }]}>
        {pinCount > 1 ? (
          <Text variant="footnote" color="card" allowFontScaling={false} bold>
            {pinCount}
          </Text>
        ) : (
          <Icon icon={icon} color="card" size={isSelected ? 'lg' : 'sm'} />
        )}
      </View>
      <View style={[styles.pinStem, { backgroundColor }]} />
    </Column>
  );
}

export function PositionSymbol() {
  const styles = useStyles();
  return (
    <View style={[styles.positionHalo, { backgroundColor: useMapColors().halo }]}>
      <View style={styles.positionDot} />
    </View>
  );
}

export function RingLabel({ text }: { text: string }) {
  return (
    <Column flex align="center" justify="center">
      <View style={useStyles().ringLabel}>
        <Text variant="badge" color="accent" allowFontScaling={false} numberOfLines={1}>
          {text}
        </Text>
      </View>
    </Column>
  );
}

/** Fills a marker three lines high, whose middle line is on the label's coordinate. */
export function PlaceName({ text, label }: { text: string; label: PositionedLabel }) {
  return (
    <Text
      variant={label.variant}
      color={label.isCity ? 'text' : 'secondary'}
      bold={label.isCity}
      align="center"
      allowFontScaling={false}
      numberOfLines={1}
      style={{
        marginTop: (label.lineOffset + 1) * label.height,
        textShadowColor: useMapColors().land,
        textShadowRadius: space.xs,
      }}
    >
      {text}
    </Text>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pinHead: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: size.thickBorder,
    borderColor: colors.card,
  },
  pinStem: {
    width: size.thickBorder,
    height: mapSize.pinStem + size.thickBorder,
    marginTop: -size.thickBorder,
    borderRadius: radius.pill,
  },
  positionHalo: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  positionDot: {
    width: mapSize.positionDot,
    height: mapSize.positionDot,
    borderRadius: radius.pill,
    borderWidth: size.thickBorder,
    borderColor: colors.onHero,
    backgroundColor: colors.accent,
  },
  ringLabel: {
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
}));

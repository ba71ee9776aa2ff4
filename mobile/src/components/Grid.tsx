import { Children, type PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { space, type SpaceName } from '../theme/tokens';
import { Row } from './Layout';

interface GridProps extends PropsWithChildren {
  columnCount?: number;
  /** The width that a column needs at a font scale of 1. A screen with less gets fewer columns. */
  minColumnWidth?: number;
  gap?: SpaceName;
}

export function Grid({ columnCount = 2, minColumnWidth = 1, gap = 'md', children }: GridProps) {
  const { width, fontScale } = useWindowDimensions();
  const maxColumnCount = Math.floor((width - 2 * space.lg) / (minColumnWidth * fontScale));
  const fittedColumnCount = Math.max(1, Math.min(columnCount, maxColumnCount));
  const cellPadding = space[gap] / 2;
  // Rounded down, because a sum just over 100% would wrap the last column.
  const widthPercent = Math.floor(10_000 / fittedColumnCount) / 100;
  return (
    <Row wrap align="stretch" style={{ margin: -cellPadding }}>
      {Children.map(Children.toArray(children), child => (
        <View style={{ width: `${widthPercent}%`, padding: cellPadding }}>{child}</View>
      ))}
    </Row>
  );
}

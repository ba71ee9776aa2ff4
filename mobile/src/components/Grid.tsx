import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { space, type SpaceName } from '../theme/tokens';
import { Row } from './Layout';

interface GridProps extends PropsWithChildren {
  columnCount?: number;
  gap?: SpaceName;
}

export function Grid({ columnCount = 2, gap = 'md', children }: GridProps) {
  const cellPadding = space[gap] / 2;
  // Rounded down, because a sum just over 100% would wrap the last column.
  const widthPercent = Math.floor(10_000 / columnCount) / 100;
  return (
    <Row wrap align="stretch" style={{ margin: -cellPadding }}>
      {Children.map(Children.toArray(children), child => (
        <View style={{ width: `${widthPercent}%`, padding: cellPadding }}>{child}</View>
      ))}
    </Row>
  );
}

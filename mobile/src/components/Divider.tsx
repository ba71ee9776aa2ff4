import { View } from 'react-native';
import { createStyles } from '../theme/ThemeContext';
import { size } from '../theme/tokens';

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyles(({ colors }) => ({
  divider: { height: size.border, backgroundColor: colors.border },
}));

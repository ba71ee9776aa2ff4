import { MAP_COLORS } from '../../theme/mapColors';
import { useTheme } from '../../theme/ThemeContext';

export function useMapColors() {
  return MAP_COLORS[useTheme().isDark ? 'dark' : 'light'];
}

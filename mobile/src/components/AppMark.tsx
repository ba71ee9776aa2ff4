import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { APP_MARK } from '../theme/appMark';
import { lightTheme } from '../theme/themes';
import { avatarSize } from '../theme/tokens';

/** The mark keeps the same colours in both themes, as on the launcher. */
export function AppMark({ size = 'lg' }: { size?: keyof typeof avatarSize }) {
  const { colors } = lightTheme;
  const side = avatarSize[size];
  return (
    <View aria-hidden>
      <Svg width={side} height={side} viewBox={`0 0 ${APP_MARK.size} ${APP_MARK.size}`}>
        <Rect width="100%" height="100%" rx={APP_MARK.size / 4} fill={colors.heroStart} />
        <Path
          d={APP_MARK.droneStrokes}
          fill="none"
          stroke={colors.onHero}
          strokeWidth={APP_MARK.strokeWidth}
          strokeLinecap="round"
        />
        <Path d={APP_MARK.droneBody} fill={colors.onHero} />
        <Path d={APP_MARK.bookPages} fill={colors.heroHighlight} />
      </Svg>
    </View>
  );
}

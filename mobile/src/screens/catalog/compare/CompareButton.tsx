import Scale from 'lucide-react-native/icons/scale';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { catalogStrings } from '../../../i18n/catalogStrings';
import { useStrings } from '../../../i18n/strings';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { selectComparedModels } from '../../../store/catalog/compareTraySlice';
import { useAppSelector } from '../../../store/hooks';
import { catalogSize } from '../../../theme/catalogTokens';
import { createStyles } from '../../../theme/ThemeContext';
import { radius } from '../../../theme/tokens';

/** Opens Compare, and shows how many models are in the tray. */
export function CompareButton() {
  const t = useStrings(catalogStrings);
  const navigation = useAppNavigation();
  const styles = useStyles();
  const count = useAppSelector(selectComparedModels).length;
  return (
    <View>
      <IconButton
        icon={Scale}
        label={t('compareWithCount', { count })}
        onPress={() => navigation.navigate('Compare')}
      />
      {count > 0 && (
        <View aria-hidden style={styles.count}>
          <Text variant="badge" color="onAccent" allowFontScaling={false}>
            {count}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  count: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: catalogSize.countBadge,
    height: catalogSize.countBadge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));

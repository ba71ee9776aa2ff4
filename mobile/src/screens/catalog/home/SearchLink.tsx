import Search from 'lucide-react-native/icons/search';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { catalogStrings } from '../../../i18n/catalogStrings';
import { useStrings } from '../../../i18n/strings';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { createStyles } from '../../../theme/ThemeContext';
import { radius, size, space } from '../../../theme/tokens';

export function SearchLink() {
  const t = useStrings(catalogStrings);
  const navigation = useAppNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('Search')} style={useStyles().link}>
      <Icon icon={Search} color="accent" />
      <Text color="hint" numberOfLines={1}>
        {t('searchCatalog')}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.touchTarget,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: size.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));

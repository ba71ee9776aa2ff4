import School from 'lucide-react-native/icons/school';
import Store from 'lucide-react-native/icons/store';
import Wrench from 'lucide-react-native/icons/wrench';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Grid } from '../../../components/Grid';
import { TintedIcon } from '../../../components/Icon';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { catalogStrings } from '../../../i18n/catalogStrings';
import { useStrings } from '../../../i18n/strings';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { maxFontScale, space } from '../../../theme/tokens';

const DIRECTORIES = [
  { kind: 'dealer', labelKey: 'dealers', icon: Store, tone: 'blue' },
  { kind: 'repair', labelKey: 'repairShops', icon: Wrench, tone: 'orange' },
  { kind: 'school', labelKey: 'schools', icon: School, tone: 'teal' },
] as const;

export function DirectoryLinks() {
  const t = useStrings(catalogStrings);
  const navigation = useAppNavigation();
  return (
    <Section title={t('services')}>
      <Grid columnCount={DIRECTORIES.length} gap="sm">
        {DIRECTORIES.map(({ kind, labelKey, icon, tone }) => (
          <Card
            key={kind}
            gap="sm"
            onPress={() => navigation.navigate('Places', { kind })}
            style={styles.tile}
          >
            <TintedIcon icon={icon} tone={tone} size="lg" />
            <Text variant="footnote" align="center" maxFontSizeMultiplier={maxFontScale.label} bold>
              {t(labelKey)}
            </Text>
          </Card>
        ))}
      </Grid>
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: space.xxs,
    paddingVertical: space.md,
  },
});

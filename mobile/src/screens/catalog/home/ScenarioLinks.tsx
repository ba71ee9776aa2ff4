import { type Scenario, SCENARIO_NAMES, SCENARIOS } from '@hoverbook/core/catalog/scenarios';
import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Flame from 'lucide-react-native/icons/flame';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import MapIcon from 'lucide-react-native/icons/map';
import Package from 'lucide-react-native/icons/package';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sprout from 'lucide-react-native/icons/sprout';
import UtilityPole from 'lucide-react-native/icons/utility-pole';
import Zap from 'lucide-react-native/icons/zap';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Grid } from '../../../components/Grid';
import { TintedIcon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { catalogStrings } from '../../../i18n/catalogStrings';
import { useLanguage, useStrings } from '../../../i18n/strings';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { scenarioColumnWidth } from '../../../theme/catalogTokens';
import type { ToneName } from '../../../theme/themes';
import { space } from '../../../theme/tokens';

const SCENARIO_ICONS: Record<Scenario, { icon: LucideIcon; tone: ToneName }> = {
  aerial_photography: { icon: Camera, tone: 'blue' },
  fpv_racing: { icon: Zap, tone: 'orange' },
  film: { icon: Clapperboard, tone: 'purple' },
  surveying_mapping: { icon: MapIcon, tone: 'teal' },
  security_monitoring: { icon: ShieldCheck, tone: 'blue' },
  powerline_inspection: { icon: UtilityPole, tone: 'teal' },
  agri_forestry_spraying: { icon: Sprout, tone: 'green' },
  logistics: { icon: Package, tone: 'orange' },
  emergency_firefighting: { icon: Flame, tone: 'red' },
  research_education: { icon: FlaskConical, tone: 'purple' },
};

const COLUMN_COUNT = 5;

export function ScenarioLinks() {
  const t = useStrings(catalogStrings);
  const language = useLanguage();
  const navigation = useAppNavigation();
  const getLabel = (scenario: Scenario) =>
    scenario === 'aerial_photography' ? t('photographyShort') : SCENARIO_NAMES[scenario][language];
  return (
    <Card style={styles.card}>
      <Grid columnCount={COLUMN_COUNT} minColumnWidth={scenarioColumnWidth[language]} gap="xxs">
        {SCENARIOS.map(scenario => (
          <Touchable
            key={scenario}
            onPress={() => navigation.navigate('ModelList', { scenario })}
            style={styles.link}
          >
            <TintedIcon {...SCENARIO_ICONS[scenario]} />
            <Text variant="caption" align="center">
              {getLabel(scenario)}
            </Text>
          </Touchable>
        ))}
      </Grid>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.xxs, paddingVertical: space.sm },
  link: { alignItems: 'center', gap: space.xxs, paddingVertical: space.xs },
});

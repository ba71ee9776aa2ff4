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
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card } from '../../../components/Card';
import { TintedIcon } from '../../../components/Icon';
import { Column } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useLanguage } from '../../../i18n/strings';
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

const MIN_COLUMN_COUNT = 2;
const MAX_COLUMN_COUNT = 5;

/** Five columns, or fewer where the labels need more width. */
function useScenarioColumns(): Scenario[][] {
  const { width, fontScale } = useWindowDimensions();
  const columnWidth = scenarioColumnWidth[useLanguage()] * fontScale;
  const fittingCount = Math.floor((width - 2 * space.lg) / columnWidth);
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.min(MAX_COLUMN_COUNT, fittingCount));
  return Array.from({ length: columnCount }, (_, columnIndex) =>
    SCENARIOS.filter((_, index) => index % columnCount === columnIndex),
  );
}

export function ScenarioLinks() {
  const language = useLanguage();
  const navigation = useAppNavigation();
  const columns = useScenarioColumns();
  return (
    <Card style={styles.card}>
      {columns.map((scenarios, columnIndex) => (
        <Column key={columnIndex} style={styles.column}>
          {scenarios.map(scenario => (
            <Touchable
              key={scenario}
              onPress={() => navigation.navigate('ModelList', { scenario })}
              style={styles.link}
            >
              <TintedIcon {...SCENARIO_ICONS[scenario]} />
              <Text variant="caption" align="center">
                {SCENARIO_NAMES[scenario][language]}
              </Text>
            </Touchable>
          ))}
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingHorizontal: space.xs, paddingVertical: space.sm },
  column: { flexGrow: 1, flexShrink: 1 },
  link: { alignItems: 'center', gap: space.xxs, paddingVertical: space.xs },
});

import { pickText } from '@hoverbook/core/common/language';
import type { RuleChange } from '@hoverbook/core/exam/study-notes';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useLanguage, useStrings } from '../../i18n/strings';
import { studyStrings } from '../../i18n/studyStrings';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useBank } from '../../store/exam/examHooks';
import { useTheme } from '../../theme/ThemeContext';
import { radius, size } from '../../theme/tokens';
import { StudyGate } from '../exam/StudyGate';
import { NoContent } from './NoContent';
import { SourceNote } from './SourceNote';

const VERSIONS = [
  { field: 'before', icon: X, tone: 'grey' },
  { field: 'now', icon: Check, tone: 'green' },
] as const;

function RuleChangeCard({ change }: { change: RuleChange }) {
  const t = useStrings(studyStrings);
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { tones } = useTheme();
  // The two versions stack when a column would be narrower than `flexBasis`.
  const flexBasis = size.minTextColumnWidth * useWindowDimensions().fontScale;
  const keyPoint = useBank().findItem('key-point', change.keyPointId);
  return (
    <Card
      gap="md"
      onPress={keyPoint && (() => navigation.navigate('KeyPoint', { id: keyPoint.id }))}
    >
      <Row gap="sm">
        <Text variant="subheading" flex>
          {pickText(change.subject, language)}
        </Text>
        {keyPoint && <Icon icon={ChevronRight} size="sm" color="hint" />}
      </Row>
      <Row gap="sm" align="stretch" wrap>
        {VERSIONS.map(({ field, icon, tone }) => (
          <Column
            key={field}
            gap="xs"
            padding="md"
            style={[styles.version, { flexBasis, backgroundColor: tones[tone].fill }]}
          >
            <Row gap="xs">
              <Icon icon={icon} tone={tone} size="sm" />
              <Text variant="caption" tone={tone} bold>
                {t(field)}
              </Text>
            </Row>
            <Text variant="footnote" color={field === 'now' ? 'text' : 'secondary'}>
              {pickText(change[field], language)}
            </Text>
          </Column>
        ))}
      </Row>
      {change.source && <SourceNote source={change.source} />}
    </Card>
  );
}

export default function RuleChangesScreen() {
  const t = useStrings(studyStrings);
  const { ruleChanges } = useBank();
  return (
    <StudyGate title={t('ruleChanges')}>
      <Screen title={t('ruleChanges')}>
        <List
          header={
            <Text variant="footnote" color="secondary">
              {t('ruleChangesIntro')}
            </Text>
          }
          items={ruleChanges}
          getKey={change => change.id}
          renderItem={change => <RuleChangeCard change={change} />}
          empty={<NoContent />}
        />
      </Screen>
    </StudyGate>
  );
}

const styles = StyleSheet.create({
  version: { flexGrow: 1, flexShrink: 1, borderRadius: radius.md },
});

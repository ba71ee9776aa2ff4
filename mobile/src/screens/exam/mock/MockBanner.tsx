import { getCategoryName } from '@hoverbook/core/exam/categories';
import { countBlanks } from '@hoverbook/core/exam/live-attempt';
import Timer from 'lucide-react-native/icons/timer';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { mockStrings } from '../../../i18n/mockStrings';
import { useLanguage, useStrings } from '../../../i18n/strings';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useCategory } from '../../../store/exam/examHooks';
import { selectVisibleMock } from '../../../store/exam/mockSlice';
import { useAppSelector } from '../../../store/hooks';
import { useFocusedSelector } from '../../../store/useFocusedSelector';
import { createStyles } from '../../../theme/ThemeContext';
import { Countdown } from './Countdown';

/** The running mock with its time left, or the result of one that ended unattended. */
export function MockBanner() {
  const t = useStrings(mockStrings);
  const language = useLanguage();
  const category = useCategory();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const answers = useFocusedSelector(state => selectVisibleMock(state)?.sheet.answers);
  const mockCategory = useAppSelector(state => selectVisibleMock(state)?.paper.rule.category);
  const unseenResult = useAppSelector(({ mock }) => (mock.isResultSeen ? null : mock.lastFinished));

  if (unseenResult) {
    return (
      <Notice
        tone="orange"
        icon={Timer}
        title={t('finishedTitle')}
        message={t('finishedMessage', { score: unseenResult.score })}
      >
        <Button
          label={t('seeResult')}
          variant="secondary"
          compact
          onPress={() => navigation.navigate('MockResult', { id: unseenResult.id })}
        />
      </Notice>
    );
  }
  if (!answers) return null;
  return (
    <Card style={styles.banner}>
      <Row gap="md">
        <Column flex>
          <Text variant="footnote" tone="orange" bold>
            {t('inProgress')}
          </Text>
          <Countdown />
          <Text variant="caption" color="secondary">
            {t('answeredOf', {
              answered: answers.length - countBlanks(answers),
              total: answers.length,
            })}
          </Text>
          {mockCategory && mockCategory !== category && (
            <Text variant="caption" color="secondary">
              {getCategoryName(mockCategory)[language]}
            </Text>
          )}
        </Column>
        <Button label={t('resume')} compact onPress={() => navigation.navigate('Mock')} />
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ tones }) => ({
  banner: { borderColor: tones.orange.border, backgroundColor: tones.orange.fill },
}));

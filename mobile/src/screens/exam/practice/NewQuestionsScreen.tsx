import { DRILL_KINDS, DRILLS } from '@hoverbook/core/exam/drills/drill';
import { getMastery } from '@hoverbook/core/exam/mastery';
import {
  getLatestYear,
  listNewQuestions,
  NEW_QUESTION_KINDS,
  type NewQuestionKind,
} from '@hoverbook/core/exam/practice';
import { getDrillProgressId } from '@hoverbook/core/exam/progress';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import Compass from 'lucide-react-native/icons/compass';
import Fan from 'lucide-react-native/icons/fan';
import Gauge from 'lucide-react-native/icons/gauge';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Scale from 'lucide-react-native/icons/scale';
import Shapes from 'lucide-react-native/icons/shapes';
import Signpost from 'lucide-react-native/icons/signpost';
import Wind from 'lucide-react-native/icons/wind';
import { Grid } from '../../../components/Grid';
import { ListGroup, ListRow } from '../../../components/ListRow';
import { Screen, ScrollContent } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { ShortcutTile } from '../../../components/ShortcutTile';
import { Text } from '../../../components/Text';
import { practiceStrings } from '../../../i18n/practiceStrings';
import { useLanguage, useStrings } from '../../../i18n/strings';
import type { ScreenProps } from '../../../navigation/routes';
import { useCategoryQuestions, useGetProgress } from '../../../store/exam/examHooks';
import { StudyGate } from '../StudyGate';

const KIND_APPEARANCE = {
  rule: { icon: Scale, tone: 'blue' },
  figure: { icon: Shapes, tone: 'purple' },
  scenario: { icon: Signpost, tone: 'orange' },
} as const;

const DRILL_ICONS = {
  battery: BatteryCharging,
  'motor-kv': Fan,
  endurance: Hourglass,
  'load-factor': Gauge,
  'ground-speed': Wind,
  'route-bearing': Compass,
};

export default function NewQuestionsScreen({ navigation }: ScreenProps<'NewQuestions'>) {
  const t = useStrings(practiceStrings);
  const language = useLanguage();
  const questions = useCategoryQuestions();
  const getProgress = useGetProgress();

  function describeMastery(kind: NewQuestionKind): string {
    const { masteredCount, questionCount } = getMastery(
      listNewQuestions(questions, kind),
      getProgress,
    );
    return t('masteredOf', { mastered: masteredCount, total: questionCount });
  }

  return (
    <StudyGate title={t('newMode')}>
      <Screen title={t('newMode')}>
        <ScrollContent>
          <Section
            title={t('newQuestionsOf', { year: getLatestYear(questions) })}
            action={{
              label: t('practiseAll'),
              onPress: () => navigation.navigate('Practice', { mode: 'new' }),
            }}
          >
            <Text variant="footnote" color="secondary">
              {t('newQuestionsIntro')}
            </Text>
            <ListGroup>
              {NEW_QUESTION_KINDS.map(kind => (
                <ListRow
                  key={kind}
                  {...KIND_APPEARANCE[kind]}
                  title={t(`${kind}Kind`)}
                  subtitle={describeMastery(kind)}
                  onPress={() => navigation.navigate('Practice', { mode: 'new', kind })}
                />
              ))}
            </ListGroup>
          </Section>
          <Section title={t('drills')}>
            <Text variant="footnote" color="secondary">
              {t('drillsIntro')}
            </Text>
            <Grid>
              {DRILL_KINDS.map(kind => {
                const { answerCount, wrongCount } = getProgress(getDrillProgressId(kind));
                const score = t('drillScore', {
                  correct: answerCount - wrongCount,
                  total: answerCount,
                });
                return (
                  <ShortcutTile
                    key={kind}
                    icon={DRILL_ICONS[kind]}
                    tone="teal"
                    title={DRILLS[kind].name[language]}
                    subtitle={answerCount > 0 ? score : DRILLS[kind].summary[language]}
                    onPress={() => navigation.navigate('Drill', { kind })}
                  />
                );
              })}
            </Grid>
          </Section>
        </ScrollContent>
      </Screen>
    </StudyGate>
  );
}

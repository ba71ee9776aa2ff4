import { categorySchema } from '@hoverbook/core/exam/category-schemas';
import ChartLine from 'lucide-react-native/icons/chart-line';
import School from 'lucide-react-native/icons/school';
import Search from 'lucide-react-native/icons/search';
import { useEffect } from 'react';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { HorizontalScroller } from '../../components/HorizontalScroller';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { ListGroup, ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen, ScrollContent } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { commonStrings } from '../../i18n/commonStrings';
import { examHomeStrings } from '../../i18n/examHomeStrings';
import { mockStrings } from '../../i18n/mockStrings';
import { practiceStrings } from '../../i18n/practiceStrings';
import { useStrings } from '../../i18n/strings';
import type { TabScreenProps } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useCategory } from '../../store/exam/examHooks';
import { useStudyOverview } from '../../store/exam/studyOverview';
import { updateStudyPreferences } from '../../store/exam/studyPreferencesSlice';
import { selectAttempts } from '../../store/exam/studySlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { ChapterBar } from './ChapterBar';
import { ExamTiles } from './home/ExamTiles';
import { LicencePicker } from './home/LicencePicker';
import { PlanHero } from './home/PlanHero';
import { MockBanner } from './mock/MockBanner';
import { GENERAL_MODES } from './practice/generalModes';
import { StudyGate } from './StudyGate';
import { useSyncOnFocus } from './useSyncOnFocus';

function HomeSections() {
  const t = useStrings(examHomeStrings);
  const tMock = useStrings(mockStrings);
  const tPractice = useStrings(practiceStrings);
  const navigation = useAppNavigation();
  const category = useCategory();
  const lastScore = useAppSelector(
    state => selectAttempts(state).find(attempt => attempt.category === category)?.score,
  );
  const { chapters } = useStudyOverview();
  const wrongCount = chapters.reduce((total, chapter) => total + chapter.wrongCount, 0);
  const changedKeyCount = chapters.reduce((total, chapter) => total + chapter.changedKeyCount, 0);
  return (
    <>
      <MockBanner />
      <PlanHero />
      {changedKeyCount > 0 && (
        <Notice
          tone="orange"
          title={t('changedTitle', { count: changedKeyCount })}
          message={t('changedMessage')}
        >
          <Button
            label={t('changedAction')}
            variant="secondary"
            compact
            onPress={() => navigation.navigate('Practice', { mode: 'changed' })}
          />
        </Notice>
      )}
      <ExamTiles wrongCount={wrongCount} />
      <Section
        title={t('byChapter')}
        action={{ label: t('moreWays'), onPress: () => navigation.navigate('PracticeModes') }}
      >
        <HorizontalScroller>
          {GENERAL_MODES.map(({ mode, icon }) => (
            <Chip
              key={mode}
              icon={icon}
              label={tPractice(`${mode}Mode`)}
              onPress={() => navigation.navigate('Practice', { mode })}
            />
          ))}
        </HorizontalScroller>
        <ListGroup>
          {chapters.map(({ chapter, masteredCount, questionCount }) => (
            <ChapterBar
              key={chapter}
              chapter={chapter}
              fraction={masteredCount / questionCount}
              value={`${masteredCount}/${questionCount}`}
              onPress={() => navigation.navigate('Practice', { mode: 'chapter', chapter })}
            />
          ))}
        </ListGroup>
      </Section>
      <ListGroup>
        <ListRow
          icon={ChartLine}
          title={tMock('history')}
          value={lastScore === undefined ? undefined : t('lastScore', { score: lastScore })}
          onPress={() => navigation.navigate('ExamHistory')}
        />
        <ListRow
          icon={School}
          tone="teal"
          title={t('findSchool')}
          onPress={() => navigation.navigate('Places', { kind: 'school' })}
        />
      </ListGroup>
    </>
  );
}

function ExamHome({ route, navigation }: TabScreenProps<'Exam'>) {
  const tCommon = useStrings(commonStrings);
  const tPractice = useStrings(practiceStrings);
  const dispatch = useAppDispatch();
  const syncNow = useSyncOnFocus();
  const linkedCategory = categorySchema.safeParse(route.params?.category).data;

  useEffect(() => {
    if (!linkedCategory) return;
    dispatch(updateStudyPreferences({ category: linkedCategory }));
    navigation.setParams({ category: undefined });
  }, [dispatch, navigation, linkedCategory]);

  const title = (
    <Row gap="md" wrap>
      <Text variant="title" role="heading">
        {tCommon('tabExam')}
      </Text>
      <LicencePicker />
    </Row>
  );
  return (
    <Screen
      title={title}
      isTab
      actions={
        <IconButton
          icon={Search}
          label={tPractice('search')}
          onPress={() => navigation.navigate('QuestionSearch')}
        />
      }
    >
      <ScrollContent onRefresh={syncNow}>
        <HomeSections />
      </ScrollContent>
    </Screen>
  );
}

export default function ExamHomeScreen(props: TabScreenProps<'Exam'>) {
  const t = useStrings(commonStrings);
  return (
    <StudyGate title={t('tabExam')} isTab>
      <ExamHome {...props} />
    </StudyGate>
  );
}

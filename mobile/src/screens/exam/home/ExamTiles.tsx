import { getCategoryGuides } from '@hoverbook/core/exam/guide';
import { getLatestYear } from '@hoverbook/core/exam/practice';
import BookOpen from 'lucide-react-native/icons/book-open';
import BookX from 'lucide-react-native/icons/book-x';
import FileText from 'lucide-react-native/icons/file-text';
import Joystick from 'lucide-react-native/icons/joystick';
import Shapes from 'lucide-react-native/icons/shapes';
import Timer from 'lucide-react-native/icons/timer';
import { Grid } from '../../../components/Grid';
import { ShortcutTile } from '../../../components/ShortcutTile';
import { examHomeStrings } from '../../../i18n/examHomeStrings';
import { mockStrings } from '../../../i18n/mockStrings';
import { practiceStrings } from '../../../i18n/practiceStrings';
import { useStrings } from '../../../i18n/strings';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useBank, useCategory } from '../../../store/exam/examHooks';
import { selectCategoryKeyPoints } from '../../../store/exam/noteSelectors';
import { useStudyOverview } from '../../../store/exam/studyOverview';
import { useAppSelector } from '../../../store/hooks';

export function ExamTiles({ wrongCount }: { wrongCount: number }) {
  const t = useStrings(examHomeStrings);
  const tMock = useStrings(mockStrings);
  const tPractice = useStrings(practiceStrings);
  const navigation = useAppNavigation();
  const bank = useBank();
  const category = useCategory();
  const { newQuestions } = useStudyOverview();
  const rule = bank.getPaperRule(category, 'standard');
  const keyPoints = useAppSelector(selectCategoryKeyPoints);
  return (
    <Grid>
      <ShortcutTile
        icon={Timer}
        tone="blue"
        title={tMock('mockExam')}
        subtitle={t('mockRule', { count: rule.questionCount, minutes: rule.durationMin })}
        onPress={() => navigation.navigate('MockStart')}
      />
      <ShortcutTile
        icon={BookX}
        tone="red"
        title={tPractice('wrongBook')}
        subtitle={t('wrongBookHint')}
        count={wrongCount}
        onPress={() => navigation.navigate('WrongAnswers')}
      />
      <ShortcutTile
        icon={BookOpen}
        tone="green"
        title={t('keyPoints')}
        subtitle={t('keyPointCount', { count: keyPoints.length })}
        onPress={() => navigation.navigate('KeyPoints')}
      />
      <ShortcutTile
        icon={Joystick}
        tone="teal"
        title={t('guides')}
        subtitle={t('guideCount', { count: getCategoryGuides(bank.guides, category).length })}
        onPress={() => navigation.navigate('Guides')}
      />
      <ShortcutTile
        icon={FileText}
        tone="orange"
        title={tMock('predictedPapers')}
        subtitle={t('paperCount', { count: bank.listPredictedPapers(category).length })}
        onPress={() => navigation.navigate('PredictedPapers')}
      />
      <ShortcutTile
        icon={Shapes}
        tone="purple"
        title={tPractice('newMode')}
        subtitle={t('newCount', { year: getLatestYear(newQuestions), count: newQuestions.length })}
        onPress={() => navigation.navigate('NewQuestions')}
      />
    </Grid>
  );
}

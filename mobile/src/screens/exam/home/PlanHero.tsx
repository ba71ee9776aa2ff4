import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Button } from '../../../components/Button';
import { Hero } from '../../../components/Hero';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { ProgressRing } from '../../../components/ProgressRing';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { examHomeStrings } from '../../../i18n/examHomeStrings';
import { mockStrings } from '../../../i18n/mockStrings';
import { practiceStrings } from '../../../i18n/practiceStrings';
import { useStrings } from '../../../i18n/strings';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useStudyOverview } from '../../../store/exam/studyOverview';

// The ring has a fixed diameter; the plan screen repeats its figures at any text size.
const MAX_RING_FONT_SCALE = 1.1;

export function PlanHero() {
  const t = useStrings(examHomeStrings);
  const tMock = useStrings(mockStrings);
  const tPractice = useStrings(practiceStrings);
  const navigation = useAppNavigation();
  const { plan, readiness, daysToExam } = useStudyOverview();
  const estimate = readiness.status === 'estimated' ? readiness : null;
  const reviewCount = plan.due.length + plan.weak.length;
  const remainingCount = reviewCount + plan.unseen.length;
  const planCounts = [
    { key: 'reviewCount', count: reviewCount } as const,
    { key: 'unseenCount', count: plan.unseen.length } as const,
    { key: 'answeredToday', count: plan.answeredTodayCount } as const,
  ].filter(({ count }) => count > 0);

  function describeExamDate(): string {
    if (daysToExam === null) return t('setExamDate');
    return daysToExam === 0 ? t('examToday') : t('daysToExam', { count: daysToExam });
  }

  return (
    <Hero>
      <Touchable onPress={() => navigation.navigate('StudyPlan')}>
        <Column gap="sm">
          <Row gap="sm" justify="space-between" wrap>
            <Text variant="footnote" color="onHeroSecondary" bold>
              {tPractice('planMode')}
            </Text>
            <Row gap="xs">
              <Icon icon={CalendarDays} size="sm" color="heroHighlight" />
              <Text variant="footnote" color="onHero" bold>
                {describeExamDate()}
              </Text>
              <Icon icon={ChevronRight} size="sm" color="onHeroSecondary" />
            </Row>
          </Row>
          <Row gap="sm">
            <Column gap="xxs" flex>
              <Text variant="title" color="onHero">
                {remainingCount > 0 ? t('remaining', { count: remainingCount }) : t('planDone')}
              </Text>
              {planCounts.map(({ key, count }) => (
                <Text key={key} variant="footnote" color="onHeroSecondary">
                  {t(key, { count })}
                </Text>
              ))}
            </Column>
            <ProgressRing
              fraction={(estimate?.score ?? 0) / 100}
              color="heroHighlight"
              trackColor="heroBorder"
            >
              <Text variant="heading" color="onHero" maxFontSizeMultiplier={MAX_RING_FONT_SCALE}>
                {estimate ? `${estimate.lowScore}–${estimate.highScore}` : '– –'}
              </Text>
              <Text
                variant="badge"
                color="onHeroSecondary"
                maxFontSizeMultiplier={MAX_RING_FONT_SCALE}
              >
                {t(estimate ? 'predicted' : 'noEstimate')}
              </Text>
            </ProgressRing>
          </Row>
        </Column>
      </Touchable>
      {remainingCount > 0 ? (
        <Button
          variant="hero"
          label={t(plan.answeredTodayCount + reviewCount > 0 ? 'continue' : 'start')}
          onPress={() => navigation.navigate('Practice', { mode: 'plan' })}
        />
      ) : (
        <Button
          variant="hero"
          label={tMock('sitMock')}
          onPress={() => navigation.navigate('MockStart')}
        />
      )}
    </Hero>
  );
}

import { listPlanQuestions } from '@hoverbook/core/exam/daily-plan';
import dayjs from 'dayjs';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { CalendarDateField } from '../../../components/form/CalendarDateField';
import { Screen, ScrollContent } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useDevice } from '../../../device/DeviceContext';
import { examHomeStrings } from '../../../i18n/examHomeStrings';
import { practiceStrings } from '../../../i18n/practiceStrings';
import { useStrings } from '../../../i18n/strings';
import type { ScreenProps } from '../../../navigation/routes';
import { saveExamDate } from '../../../store/exam/examDateThunks';
import { useStudyOverview } from '../../../store/exam/studyOverview';
import { selectExamDate } from '../../../store/exam/studySlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { StatRow } from '../StatRow';
import { StudyGate } from '../StudyGate';
import { ReadinessSection } from './ReadinessSection';

function ExamDateField() {
  const t = useStrings(examHomeStrings);
  const device = useDevice();
  const dispatch = useAppDispatch();
  const examDate = useAppSelector(selectExamDate);
  return (
    <>
      <CalendarDateField
        label={t('examDate')}
        hint={t('examDateHint')}
        minimumDate={dayjs(device.getTimeMs()).startOf('day').toDate()}
        value={examDate}
        onChange={date => dispatch(saveExamDate(date))}
      />
      {examDate !== null && (
        <Button
          label={t('clearExamDate')}
          variant="plain"
          compact
          onPress={() => dispatch(saveExamDate(null))}
        />
      )}
    </>
  );
}

export default function StudyPlanScreen({ navigation }: ScreenProps<'StudyPlan'>) {
  const t = useStrings(examHomeStrings);
  const tPractice = useStrings(practiceStrings);
  const { plan, readiness } = useStudyOverview();
  const footer = listPlanQuestions(plan).length > 0 && (
    <Button
      label={t('studyPlan')}
      flex={1}
      onPress={() => navigation.navigate('Practice', { mode: 'plan' })}
    />
  );
  return (
    <StudyGate title={t('planTitle')}>
      <Screen title={t('planTitle')} footer={footer}>
        <ScrollContent>
          <Card gap="md">
            <Text variant="footnote" color="secondary" bold>
              {tPractice('planMode')}
            </Text>
            <StatRow
              stats={[
                { label: t('due'), value: plan.due.length },
                { label: t('weak'), value: plan.weak.length },
                { label: t('unseen'), value: plan.unseen.length },
                { label: t('doneToday'), value: plan.answeredTodayCount, color: 'success' },
              ]}
            />
            <Divider />
            <ExamDateField />
          </Card>
          <ReadinessSection readiness={readiness} />
        </ScrollContent>
      </Screen>
    </StudyGate>
  );
}

import FileText from 'lucide-react-native/icons/file-text';
import { EmptyState } from '../../../components/EmptyState';
import { List } from '../../../components/List';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { mockStrings } from '../../../i18n/mockStrings';
import { useStrings } from '../../../i18n/strings';
import type { ScreenProps } from '../../../navigation/routes';
import { useBank, useCategory } from '../../../store/exam/examHooks';
import { StudyGate } from '../StudyGate';
import { PredictedPaperCard } from './PredictedPaperCard';

export default function PredictedPapersScreen({ navigation }: ScreenProps<'PredictedPapers'>) {
  const t = useStrings(mockStrings);
  const papers = useBank().listPredictedPapers(useCategory());
  return (
    <StudyGate title={t('predictedPapers')}>
      <Screen title={t('predictedPapers')}>
        <List
          items={papers}
          header={
            <Text variant="footnote" color="secondary">
              {t('predictedIntro')}
            </Text>
          }
          getKey={paper => paper.id}
          renderItem={paper => <PredictedPaperCard paper={paper} />}
          empty={
            <EmptyState
              icon={FileText}
              title={t('noPapersTitle')}
              message={t('noPapersMessage')}
              action={{ label: t('sitMock'), onPress: () => navigation.navigate('MockStart') }}
            />
          }
        />
      </Screen>
    </StudyGate>
  );
}

import { pickText } from '@hoverbook/core/common/language';
import { CHAPTER_NAMES } from '@hoverbook/core/exam/chapters';
import type { KeyPoint } from '@hoverbook/core/exam/study-notes';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import BookOpen from 'lucide-react-native/icons/book-open';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListRow';
import { Markdown } from '../../components/Markdown';
import { Notice } from '../../components/Notice';
import { Screen, ScrollContent } from '../../components/Screen';
import { Section } from '../../components/Section';
import { StudyFigure } from '../../components/StudyFigure';
import { Text } from '../../components/Text';
import { useLanguage, useStrings } from '../../i18n/strings';
import { studyStrings } from '../../i18n/studyStrings';
import type { ScreenProps } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useBank, useKeyPointMastery } from '../../store/exam/examHooks';
import { selectCategoryKeyPoints } from '../../store/exam/noteSelectors';
import { useAppSelector } from '../../store/hooks';
import { StudyGate } from '../exam/StudyGate';
import { FactRow } from './FactRow';
import { MasteryRow } from './MasteryRow';
import { SourceNote } from './SourceNote';

function KeyPointNote({ keyPoint }: { keyPoint: KeyPoint }) {
  const t = useStrings(studyStrings);
  const language = useLanguage();
  const navigation = useAppNavigation();
  const figure = useBank().findItem('figure', keyPoint.figureId);
  const mastery = useKeyPointMastery().get(keyPoint.id);
  const questionCount = mastery?.questionCount ?? 0;
  const keyPoints = useAppSelector(selectCategoryKeyPoints);
  const index = keyPoints.findIndex(({ id }) => id === keyPoint.id);
  const previousId = keyPoints[index - 1]?.id;
  const nextId = keyPoints[index + 1]?.id;

  // A drill or a link can open a key point that is outside the chosen category.
  const footer = index !== -1 && (
    <>
      <IconButton
        icon={ArrowLeft}
        label={t('previousKeyPoint')}
        disabled={!previousId}
        onPress={() => navigation.setParams({ id: previousId })}
      />
      <Button
        label={t('practise', { count: questionCount })}
        disabled={questionCount === 0}
        onPress={() =>
          navigation.navigate('Practice', { mode: 'key-point', keyPointId: keyPoint.id })
        }
        flex={1}
      />
      <IconButton
        icon={ArrowRight}
        label={t('nextKeyPoint')}
        disabled={!nextId}
        onPress={() => navigation.setParams({ id: nextId })}
      />
    </>
  );

  return (
    <Screen title={CHAPTER_NAMES[keyPoint.chapter][language]} footer={footer}>
      <ScrollContent key={keyPoint.id}>
        <Text variant="title" role="heading">
          {pickText(keyPoint.title, language)}
        </Text>
        <Notice
          icon={Lightbulb}
          title={t('examPoint')}
          message={pickText(keyPoint.summary, language)}
        />
        <Card gap="md">
          {figure && <StudyFigure svg={figure.svg} />}
          <Markdown source={pickText(keyPoint.body, language)} />
          {keyPoint.source && <SourceNote source={keyPoint.source} />}
        </Card>
        {keyPoint.numbers.length > 0 && (
          <Section title={t('numbers')}>
            <ListGroup>
              {keyPoint.numbers.map((fact, factIndex) => (
                <FactRow key={factIndex} fact={fact} />
              ))}
            </ListGroup>
          </Section>
        )}
        {questionCount > 0 && (
          <ListGroup>
            <MasteryRow title={t('mastery')} mastery={mastery} />
          </ListGroup>
        )}
      </ScrollContent>
    </Screen>
  );
}

export default function KeyPointScreen({ route, navigation }: ScreenProps<'KeyPoint'>) {
  const t = useStrings(studyStrings);
  const keyPoint = useBank().findItem('key-point', route.params.id);
  return (
    <StudyGate title={t('keyPoints')}>
      {keyPoint ? (
        <KeyPointNote keyPoint={keyPoint} />
      ) : (
        <Screen title={t('keyPoints')}>
          <EmptyState
            icon={BookOpen}
            title={t('missingKeyPointTitle')}
            message={t('missingKeyPointMessage')}
            action={{ label: t('showAllKeyPoints'), onPress: () => navigation.popTo('KeyPoints') }}
          />
        </Screen>
      )}
    </StudyGate>
  );
}

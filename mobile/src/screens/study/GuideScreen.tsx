import { pickText } from '@hoverbook/core/common/language';
import { getCategoryName } from '@hoverbook/core/exam/categories';
import Route from 'lucide-react-native/icons/route';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen, ScrollContent } from '../../components/Screen';
import { Section } from '../../components/Section';
import { StudyFigure } from '../../components/StudyFigure';
import { Text } from '../../components/Text';
import { useLanguage, useStrings } from '../../i18n/strings';
import { studyStrings } from '../../i18n/studyStrings';
import type { ScreenProps } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useBank, useCategory } from '../../store/exam/examHooks';
import { selectTrackedGuides, type TrackedGuide } from '../../store/guides/guideSelectors';
import { useAppSelector } from '../../store/hooks';
import { StudyGate } from '../exam/StudyGate';
import { FactRow } from './FactRow';
import { GuideChecklist, GuideFailures, GuideSteps } from './GuideSections';
import { FigureEightPlayer } from './manoeuvre/FigureEightPlayer';
import { YawPlayer } from './manoeuvre/YawPlayer';
import { SourceNote } from './SourceNote';

interface GuideDetailProps {
  guide: TrackedGuide;
  nextGuide: TrackedGuide | undefined;
}

function GuideDetail({ guide, nextGuide }: GuideDetailProps) {
  const t = useStrings(studyStrings);
  const language = useLanguage();
  const navigation = useAppNavigation();
  const category = useCategory();
  const figure = useBank().findItem('figure', guide.figureId);
  // A string title would be truncated to one line.
  const title = (
    <Text variant="heading" role="heading">
      {pickText(guide.title, language)}
    </Text>
  );
  return (
    <Screen title={title}>
      <ScrollContent key={guide.id}>
        {guide.animation === 'yaw' && <YawPlayer category={category} />}
        {guide.animation === 'figure-eight' && <FigureEightPlayer category={category} />}
        {guide.animation && category === 'helicopter-instructor' && (
          <Notice tone="orange" message={t('manualModeNote')} />
        )}
        <Text color="secondary">{pickText(guide.summary, language)}</Text>
        {figure && (
          <Card>
            <StudyFigure svg={figure.svg} />
          </Card>
        )}
        <Section title={t('tolerances')}>
          <ListGroup>
            {guide.tolerances.map((tolerance, index) => (
              <FactRow key={index} fact={tolerance} />
            ))}
          </ListGroup>
          <SourceNote source={guide.source} />
        </Section>
        <Section title={t('steps')}>
          <GuideSteps steps={guide.steps} />
        </Section>
        <Section title={t('failures')}>
          <GuideFailures failures={guide.failures} />
        </Section>
        <Section title={t('checklist')}>
          <GuideChecklist guide={guide} />
          <Text variant="caption" color="hint">
            {t('adviceNote')}
          </Text>
        </Section>
        {nextGuide && (
          <Button
            label={t('upNext', { title: pickText(nextGuide.title, language) })}
            onPress={() => navigation.setParams({ id: nextGuide.id })}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

export default function GuideScreen({ route, navigation }: ScreenProps<'Guide'>) {
  const t = useStrings(studyStrings);
  const language = useLanguage();
  const category = useCategory();
  const guides = useAppSelector(selectTrackedGuides);
  const index = guides.findIndex(({ id }) => id === route.params.id);
  const guide = guides[index];
  return (
    <StudyGate title={t('guides')}>
      {guide ? (
        <GuideDetail guide={guide} nextGuide={guides[index + 1]} />
      ) : (
        <Screen title={t('guides')}>
          <EmptyState
            icon={Route}
            title={t('missingGuideTitle')}
            message={t('missingGuideMessage', { category: getCategoryName(category)[language] })}
            action={{ label: t('showAllGuides'), onPress: () => navigation.popTo('Guides') }}
          />
        </Screen>
      )}
    </StudyGate>
  );
}

import { pickText } from '@hoverbook/core/common/language';
import { getCategoryName } from '@hoverbook/core/exam/categories';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Hero } from '../../components/Hero';
import { Column, Row } from '../../components/Layout';
import { ListGroup, ListRow } from '../../components/ListRow';
import { ProgressRing } from '../../components/ProgressRing';
import { Screen, ScrollContent } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useLanguage, useStrings } from '../../i18n/strings';
import { studyStrings } from '../../i18n/studyStrings';
import type { ScreenProps } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useCategory } from '../../store/exam/examHooks';
import { selectTrackedGuides, type TrackedGuide } from '../../store/guides/guideSelectors';
import { useAppSelector } from '../../store/hooks';
import { StudyGate } from '../exam/StudyGate';
import { CompletionRing } from './CompletionRing';
import { NoContent } from './NoContent';

const getCheckedFraction = (guide: TrackedGuide) => guide.checkedCount / guide.checklist.length;

/** The least complete guide rather than the first, whose checklist stays open until the licence. */
function findNextGuide(guides: TrackedGuide[]): TrackedGuide | undefined {
  const lowestFraction = Math.min(...guides.map(getCheckedFraction));
  if (lowestFraction === 1) return undefined;
  return guides.find(guide => getCheckedFraction(guide) === lowestFraction);
}

function PreparationHero({ guides }: { guides: TrackedGuide[] }) {
  const t = useStrings(studyStrings);
  const language = useLanguage();
  const navigation = useAppNavigation();
  const category = useCategory();
  const items = guides.flatMap(guide => guide.checklist);
  const checkedCount = items.filter(item => item.isChecked).length;
  const fraction = checkedCount / items.length;
  const nextGuide = findNextGuide(guides);
  return (
    <Hero>
      <Row gap="lg">
        <Column gap="xs" flex>
          <Text variant="footnote" color="onHeroSecondary">
            {getCategoryName(category)[language]}
          </Text>
          <Text variant="title" color="onHero">
            {t('checkedTotal', { count: checkedCount, total: items.length })}
          </Text>
        </Column>
        <ProgressRing fraction={fraction} color="heroHighlight" trackColor="heroBorder">
          <Text variant="heading" color="onHero">{`${Math.round(fraction * 100)}%`}</Text>
        </ProgressRing>
      </Row>
      {nextGuide ? (
        <Button
          variant="hero"
          label={t('upNext', { title: pickText(nextGuide.title, language) })}
          onPress={() => navigation.navigate('Guide', { id: nextGuide.id })}
          compact
        />
      ) : (
        <Text color="onHero" bold>
          {t('allChecked')}
        </Text>
      )}
    </Hero>
  );
}

export default function GuidesScreen({ navigation }: ScreenProps<'Guides'>) {
  const t = useStrings(studyStrings);
  const language = useLanguage();
  const guides = useAppSelector(selectTrackedGuides);
  return (
    <StudyGate title={t('guides')}>
      <Screen title={t('guides')}>
        {guides.length === 0 ? (
          <NoContent />
        ) : (
          <ScrollContent>
            <PreparationHero guides={guides} />
            <ListGroup>
              {guides.map(({ id, title, animation, checklist, checkedCount }, index) => (
                <ListRow
                  key={id}
                  title={pickText(title, language)}
                  subtitle={t('checkedCount', { count: checkedCount, total: checklist.length })}
                  leading={
                    <CompletionRing
                      fraction={checkedCount / checklist.length}
                      label={String(index + 1)}
                    />
                  }
                  trailing={animation && <Badge tone="teal" label={t('animated')} />}
                  onPress={() => navigation.navigate('Guide', { id })}
                />
              ))}
            </ListGroup>
          </ScrollContent>
        )}
      </Screen>
    </StudyGate>
  );
}

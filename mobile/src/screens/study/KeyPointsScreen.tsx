import { pickText } from '@hoverbook/core/common/language';
import { type Chapter, CHAPTER_NAMES } from '@hoverbook/core/exam/chapters';
import { searchKeyPoints } from '@hoverbook/core/exam/key-point-search';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Hash from 'lucide-react-native/icons/hash';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/form/SearchField';
import { TintedIcon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { List } from '../../components/List';
import { ListGroup } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useLanguage, useStrings } from '../../i18n/strings';
import { studyStrings } from '../../i18n/studyStrings';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useKeyPointMastery } from '../../store/exam/examHooks';
import { selectCategoryKeyPoints } from '../../store/exam/noteSelectors';
import { useAppSelector } from '../../store/hooks';
import { space } from '../../theme/tokens';
import { StudyGate } from '../exam/StudyGate';
import { ChapterFilter, listChapterGroups } from './ChapterFilter';
import { MasteryRow } from './MasteryRow';
import { NoContent } from './NoContent';

const REVISION_SHEETS = [
  { routeName: 'ChapterSummaries', titleKey: 'summaries', icon: ScrollText, tone: 'blue' },
  { routeName: 'NumbersSheet', titleKey: 'numbers', icon: Hash, tone: 'teal' },
  { routeName: 'RuleChanges', titleKey: 'ruleChanges', icon: ArrowLeftRight, tone: 'purple' },
] as const;

function RevisionSheetLinks() {
  const t = useStrings(studyStrings);
  const navigation = useAppNavigation();
  return (
    <Row gap="sm" align="stretch">
      {REVISION_SHEETS.map(({ routeName, titleKey, icon, tone }) => (
        <Card
          key={routeName}
          gap="xs"
          onPress={() => navigation.navigate(routeName)}
          style={styles.link}
        >
          <TintedIcon icon={icon} tone={tone} />
          <Text variant="footnote" align="center" bold>
            {t(titleKey)}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

export default function KeyPointsScreen() {
  const t = useStrings(studyStrings);
  const language = useLanguage();
  const navigation = useAppNavigation();
  const keyPoints = useAppSelector(selectCategoryKeyPoints);
  const masteryById = useKeyPointMastery();
  const [query, setQuery] = useState('');
  const [selectedChapter, setSelectedChapter] = useState<Chapter>();
  const matches = useMemo(() => searchKeyPoints(keyPoints, query), [keyPoints, query]);

  function clearFilters() {
    setQuery('');
    setSelectedChapter(undefined);
  }

  return (
    <StudyGate title={t('keyPoints')}>
      <Screen title={t('keyPoints')}>
        <List
          header={
            <Column gap="sm">
              <SearchField
                placeholder={t('searchKeyPoints')}
                value={query}
                onChangeText={setQuery}
              />
              {query === '' && <RevisionSheetLinks />}
              <ChapterFilter
                items={keyPoints}
                value={selectedChapter}
                onChange={setSelectedChapter}
              />
            </Column>
          }
          items={listChapterGroups(matches, selectedChapter)}
          getKey={([chapter]) => chapter}
          renderItem={([chapter, chapterKeyPoints]) => (
            <Section title={CHAPTER_NAMES[chapter][language]}>
              <ListGroup>
                {chapterKeyPoints.map(({ id, title }) => (
                  <MasteryRow
                    key={id}
                    title={pickText(title, language)}
                    mastery={masteryById.get(id)}
                    onPress={() => navigation.navigate('KeyPoint', { id })}
                  />
                ))}
              </ListGroup>
            </Section>
          )}
          empty={
            keyPoints.length === 0 ? (
              <NoContent />
            ) : (
              <EmptyState
                icon={SearchX}
                title={t('noMatchTitle')}
                message={t('noMatchMessage')}
                action={{ label: t('showAllKeyPoints'), onPress: clearFilters }}
              />
            )
          }
        />
      </Screen>
    </StudyGate>
  );
}

const styles = StyleSheet.create({
  link: { flex: 1, alignItems: 'center', paddingHorizontal: space.xs, paddingVertical: space.md },
});

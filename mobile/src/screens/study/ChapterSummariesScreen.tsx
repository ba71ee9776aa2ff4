import { pickText } from '@hoverbook/core/common/language';
import { type Chapter, CHAPTER_NAMES } from '@hoverbook/core/exam/chapters';
import { useState } from 'react';
import { Card } from '../../components/Card';
import { List } from '../../components/List';
import { Markdown } from '../../components/Markdown';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useLanguage, useStrings } from '../../i18n/strings';
import { studyStrings } from '../../i18n/studyStrings';
import type { ScreenProps } from '../../navigation/routes';
import { selectCategorySummaries } from '../../store/exam/noteSelectors';
import { useAppSelector } from '../../store/hooks';
import { StudyGate } from '../exam/StudyGate';
import { ChapterFilter, listChapterGroups } from './ChapterFilter';
import { NoContent } from './NoContent';

export default function ChapterSummariesScreen({ navigation }: ScreenProps<'ChapterSummaries'>) {
  const t = useStrings(studyStrings);
  const language = useLanguage();
  const summaries = useAppSelector(selectCategorySummaries);
  const [selectedChapter, setSelectedChapter] = useState<Chapter>();
  return (
    <StudyGate title={t('summaries')}>
      <Screen title={t('summaries')}>
        <List
          header={
            <ChapterFilter
              items={summaries}
              value={selectedChapter}
              onChange={setSelectedChapter}
            />
          }
          items={listChapterGroups(summaries, selectedChapter)}
          getKey={([chapter]) => chapter}
          renderItem={([chapter, chapterSummaries]) => (
            <Section
              title={CHAPTER_NAMES[chapter][language]}
              action={{
                label: t('practiseChapter'),
                onPress: () => navigation.navigate('Practice', { mode: 'chapter', chapter }),
              }}
            >
              {chapterSummaries.map(({ id, body }) => (
                <Card key={id}>
                  <Markdown source={pickText(body, language)} />
                </Card>
              ))}
            </Section>
          )}
          empty={<NoContent />}
        />
      </Screen>
    </StudyGate>
  );
}

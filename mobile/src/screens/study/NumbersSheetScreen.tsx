import { type Chapter, CHAPTER_NAMES } from '@hoverbook/core/exam/chapters';
import { useState } from 'react';
import { Column } from '../../components/Layout';
import { List } from '../../components/List';
import { ListGroup } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { useLanguage, useStrings } from '../../i18n/strings';
import { studyStrings } from '../../i18n/studyStrings';
import type { ScreenProps } from '../../navigation/routes';
import { selectCategoryKeyPoints } from '../../store/exam/noteSelectors';
import { useAppSelector } from '../../store/hooks';
import { StudyGate } from '../exam/StudyGate';
import { ChapterFilter, listChapterGroups } from './ChapterFilter';
import { FactRow } from './FactRow';
import { NoContent } from './NoContent';

export default function NumbersSheetScreen({ navigation }: ScreenProps<'NumbersSheet'>) {
  const t = useStrings(studyStrings);
  const language = useLanguage();
  const keyPoints = useAppSelector(selectCategoryKeyPoints);
  const [selectedChapter, setSelectedChapter] = useState<Chapter>();
  const [isSelfTest, setIsSelfTest] = useState(false);
  const [revealedById, setRevealedById] = useState<Record<string, boolean>>({});
  const rows = keyPoints.flatMap(({ id: keyPointId, chapter, numbers }) =>
    numbers.map((fact, index) => ({ id: `${keyPointId}/${index}`, keyPointId, chapter, fact })),
  );

  function changeSelfTest(isOn: boolean) {
    setIsSelfTest(isOn);
    setRevealedById({});
  }

  function handleRowPress(id: string, keyPointId: string) {
    if (isSelfTest) setRevealedById(current => ({ ...current, [id]: !current[id] }));
    else navigation.navigate('KeyPoint', { id: keyPointId });
  }

  return (
    <StudyGate title={t('numbers')}>
      <Screen title={t('numbers')}>
        <List
          header={
            <Column gap="sm">
              <ListGroup>
                <SwitchRow
                  title={t('selfTest')}
                  subtitle={t('selfTestHint')}
                  isOn={isSelfTest}
                  onChange={changeSelfTest}
                />
              </ListGroup>
              <ChapterFilter items={rows} value={selectedChapter} onChange={setSelectedChapter} />
            </Column>
          }
          items={listChapterGroups(rows, selectedChapter)}
          getKey={([chapter]) => chapter}
          renderItem={([chapter, chapterRows]) => (
            <Section title={CHAPTER_NAMES[chapter][language]}>
              <ListGroup>
                {chapterRows.map(({ id, keyPointId, fact }) => (
                  <FactRow
                    key={id}
                    fact={fact}
                    isValueHidden={isSelfTest && !revealedById[id]}
                    onPress={() => handleRowPress(id, keyPointId)}
                  />
                ))}
              </ListGroup>
            </Section>
          )}
          empty={<NoContent />}
        />
      </Screen>
    </StudyGate>
  );
}

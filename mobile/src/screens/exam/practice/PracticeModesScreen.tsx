import { CHAPTER_NAMES, groupByChapter } from '@hoverbook/core/exam/chapters';
import { getMastery } from '@hoverbook/core/exam/mastery';
import { RANDOM_PRACTICE_COUNT } from '@hoverbook/core/exam/practice';
import { QUESTION_TYPE_NAMES, QUESTION_TYPES } from '@hoverbook/core/exam/question';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useState } from 'react';
import { ListGroup, ListRow } from '../../../components/ListRow';
import { OptionSheet } from '../../../components/OptionSheet';
import { Screen, ScrollContent } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { practiceStrings } from '../../../i18n/practiceStrings';
import { useLanguage, useStrings } from '../../../i18n/strings';
import type { ScreenProps } from '../../../navigation/routes';
import { useCategoryQuestions, useGetProgress } from '../../../store/exam/examHooks';
import { StudyGate } from '../StudyGate';
import { GENERAL_MODES } from './generalModes';

export default function PracticeModesScreen({ navigation }: ScreenProps<'PracticeModes'>) {
  const t = useStrings(practiceStrings);
  const language = useLanguage();
  const questions = useCategoryQuestions();
  const mastery = getMastery(questions, useGetProgress());
  const [isChoosingChapter, setIsChoosingChapter] = useState(false);

  const subtitles = {
    'in-order': t('masteredOf', { mastered: mastery.masteredCount, total: questions.length }),
    random: t('randomHint', { count: RANDOM_PRACTICE_COUNT }),
    unseen: t('questionCount', { count: questions.length - mastery.answeredCount }),
    bookmarked: t('questionCount', { count: mastery.bookmarkCount }),
    read: t('readHint'),
  };

  return (
    <StudyGate title={t('practice')}>
      <Screen title={t('practice')}>
        <ScrollContent>
          <ListGroup>
            {GENERAL_MODES.map(({ mode, icon, tone }) => (
              <ListRow
                key={mode}
                icon={icon}
                tone={tone}
                title={t(`${mode}Mode`)}
                subtitle={subtitles[mode]}
                onPress={() =>
                  mode === 'read'
                    ? setIsChoosingChapter(true)
                    : navigation.navigate('Practice', { mode })
                }
              />
            ))}
            <ListRow
              icon={BookOpen}
              title={t('byKeyPoint')}
              subtitle={t('byKeyPointHint')}
              onPress={() => navigation.navigate('KeyPoints')}
            />
          </ListGroup>
          <Section title={t('byType')}>
            <ListGroup>
              {QUESTION_TYPES.map(type => (
                <ListRow
                  key={type}
                  title={QUESTION_TYPE_NAMES[type][language]}
                  value={t('questionCount', {
                    count: questions.filter(question => question.type === type).length,
                  })}
                  onPress={() => navigation.navigate('Practice', { mode: 'type', type })}
                />
              ))}
            </ListGroup>
          </Section>
        </ScrollContent>
        {isChoosingChapter && (
          <OptionSheet
            title={t('readMode')}
            options={[
              { value: null, label: t('allChapters') },
              ...[...groupByChapter(questions).keys()].map(value => ({
                value,
                label: CHAPTER_NAMES[value][language],
              })),
            ]}
            value={undefined}
            onChange={chapter =>
              navigation.navigate('Practice', { mode: 'read', ...(chapter && { chapter }) })
            }
            onClose={() => setIsChoosingChapter(false)}
          />
        )}
      </Screen>
    </StudyGate>
  );
}

import { searchQuestions } from '@hoverbook/core/exam/question-search';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { SearchField } from '../../../components/form/SearchField';
import { List } from '../../../components/List';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { practiceStrings } from '../../../i18n/practiceStrings';
import { useStrings } from '../../../i18n/strings';
import type { ScreenProps } from '../../../navigation/routes';
import { useCategoryQuestions } from '../../../store/exam/examHooks';
import { QuestionCard } from '../QuestionCard';
import { StudyGate } from '../StudyGate';

export default function QuestionSearchScreen({ navigation }: ScreenProps<'QuestionSearch'>) {
  const t = useStrings(practiceStrings);
  const questions = useCategoryQuestions();
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  const matches = useMemo(
    () => (query ? searchQuestions(questions, query) : []),
    [questions, query],
  );

  const empty = query ? (
    <EmptyState icon={SearchX} title={t('noMatchesTitle')} message={t('noMatchesMessage')} />
  ) : (
    <EmptyState
      icon={Search}
      title={t('searchPromptTitle', { count: questions.length })}
      message={t('searchPromptMessage')}
    />
  );
  const header = (
    <Text variant="footnote" color="secondary">
      {t('questionCount', { count: matches.length })}
    </Text>
  );

  return (
    <StudyGate title={t('search')}>
      <Screen
        title={
          <SearchField placeholder={t('search')} value={text} onChangeText={setText} autoFocus />
        }
      >
        <List
          key={query}
          items={matches}
          header={matches.length > 0 ? header : undefined}
          empty={empty}
          getKey={question => question.id}
          renderItem={question => (
            <QuestionCard
              question={question}
              onPress={() =>
                navigation.navigate('Practice', { mode: 'search', query, questionId: question.id })
              }
            />
          )}
        />
      </Screen>
    </StudyGate>
  );
}

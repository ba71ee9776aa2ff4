import { CHAPTER_NAMES } from '@hoverbook/core/exam/chapters';
import { OPTION_LETTERS, QUESTION_TYPE_NAMES } from '@hoverbook/core/exam/question';
import type { ImportedQuestion, ImportEntry, LineUnit } from '@hoverbook/core/import/import-job';
import { PLACE_KIND_NAMES } from '@hoverbook/core/places/place';
import Check from 'lucide-react-native/icons/check';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { importStrings } from '../../i18n/importStrings';
import { useLanguage, useStrings } from '../../i18n/strings';
import { OUTCOME_STYLES } from './outcomes';

function QuestionDetails({ question }: { question: ImportedQuestion }) {
  const t = useStrings(importStrings);
  return (
    <Column gap="xs">
      {question.options.map((text, index) => {
        const option = `${OPTION_LETTERS[index]}. ${text}`;
        const isCorrect = question.answer.includes(index);
        return (
          <Row key={option} gap="sm">
            <Text
              variant="footnote"
              color={isCorrect ? 'success' : 'secondary'}
              bold={isCorrect}
              flex
            >
              {option}
            </Text>
            {isCorrect && <Badge label={t('answer')} tone="green" icon={Check} />}
          </Row>
        );
      })}
      {question.explanation ? (
        <Text variant="caption" color="hint" numberOfLines={2}>
          {question.explanation}
        </Text>
      ) : null}
    </Column>
  );
}

export function EntryCard({ entry, lineUnit }: { entry: ImportEntry; lineUnit: LineUnit }) {
  const t = useStrings(importStrings);
  const language = useLanguage();
  const { line, sheet, outcome, excerpt, message, question, place } = entry;
  return (
    <Card gap="sm" testID="import-entry">
      <Row gap="sm" wrap>
        <Text variant="caption" color="hint" bold>
          {[sheet, t(lineUnit, { line })].filter(Boolean).join(' · ')}
        </Text>
        {question && <Badge label={QUESTION_TYPE_NAMES[question.type][language]} />}
        {question?.chapter && (
          <Badge label={CHAPTER_NAMES[question.chapter][language]} tone="grey" />
        )}
        {place && <Badge label={PLACE_KIND_NAMES[place.kind][language]} />}
      </Row>
      <Text>{question?.stem ?? excerpt}</Text>
      {question && <QuestionDetails question={question} />}
      {place && (
        <Text variant="footnote" color="secondary">
          {`${place.city} · ${place.address}\n${place.phone}`}
        </Text>
      )}
      {message && <Notice {...OUTCOME_STYLES[outcome]} message={message[language]} />}
    </Card>
  );
}

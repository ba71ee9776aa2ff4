import { localizeResource, pickText } from '@hoverbook/core/common/language';
import type { QuestionReference } from '@hoverbook/core/exam/question';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, useState } from 'react';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { questionStrings } from '../../../i18n/questionStrings';
import { useLanguage, useStrings } from '../../../i18n/strings';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useBank, useQuestionLanguage } from '../../../store/exam/examHooks';
import { createStyles } from '../../../theme/ThemeContext';
import { radius, size, space } from '../../../theme/tokens';
import type { ShownQuestion } from './QuestionView';
import { ReportSheet } from './ReportSheet';
import { useQuestionTextStyles } from './useQuestionTextStyles';

function ReportLink({ question }: { question: QuestionReference }) {
  const t = useStrings(questionStrings);
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable onPress={() => setIsOpen(true)} style={styles.report}>
        <Text variant="footnote" color="hint">
          {t('report')}
        </Text>
      </Touchable>
      {isOpen && <ReportSheet question={question} onClose={() => setIsOpen(false)} />}
    </>
  );
}

interface ExplanationProps {
  question: ShownQuestion | (ShownQuestion & QuestionReference);
}

/** Follows a `Verdict` inside a card. */
export const Explanation = memo(function Explanation({ question }: ExplanationProps) {
  const t = useStrings(questionStrings);
  const language = useLanguage();
  const navigation = useAppNavigation();
  const styles = useStyles();
  const textStyles = useQuestionTextStyles();
  const keyPoint = useBank().findItem('key-point', question.keyPointId);
  const { explanation, source } = localizeResource(question, useQuestionLanguage());
  return (
    <>
      {explanation ? <Text style={textStyles.explanation}>{explanation}</Text> : null}
      {source ? (
        <Text variant="caption" color="hint">
          {t('source', { source })}
        </Text>
      ) : null}
      {keyPoint && (
        <Touchable
          onPress={() => navigation.navigate('KeyPoint', { id: keyPoint.id })}
          style={styles.keyPoint}
        >
          <Icon icon={BookOpen} size="sm" color="accent" />
          <Text variant="footnote" color="accent" bold flex>
            {t('keyPoint', { title: pickText(keyPoint.title, language) })}
          </Text>
          <Icon icon={ChevronRight} size="sm" color="accent" />
        </Touchable>
      )}
      {'id' in question && <ReportLink question={question} />}
    </>
  );
});

const useStyles = createStyles(({ colors }) => ({
  keyPoint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.touchTarget,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.accentTint,
  },
  report: {
    alignSelf: 'flex-end',
    justifyContent: 'center',
    minHeight: size.touchTarget,
    marginTop: -space.sm,
    marginBottom: -space.md,
  },
}));

import { getCategoryName } from '@hoverbook/core/exam/categories';
import { listCandidates } from '@hoverbook/core/exam/paper-drawing';
import {
  PAPER_FORMAT_NAMES,
  PAPER_FORMATS,
  type PaperFormat,
  type PaperRule,
} from '@hoverbook/core/exam/paper-rule';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Screen, ScrollContent } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { mockStrings } from '../../../i18n/mockStrings';
import { useLanguage, useStrings } from '../../../i18n/strings';
import type { ScreenProps } from '../../../navigation/routes';
import { useBank, useCategory } from '../../../store/exam/examHooks';
import { drawMockPaper } from '../../../store/exam/mockThunks';
import { useAppDispatch } from '../../../store/hooks';
import { createStyles } from '../../../theme/ThemeContext';
import { StatRow } from '../StatRow';
import { StudyGate } from '../StudyGate';
import { MockBanner } from './MockBanner';
import { useStartMock } from './useStartMock';

interface FormatCardProps {
  rule: PaperRule;
  isSelected: boolean;
  onPress(): void;
}

function FormatCard({ rule, isSelected, onPress }: FormatCardProps) {
  const t = useStrings(mockStrings);
  const language = useLanguage();
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'text';
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress}>
      <Card gap="md" style={isSelected && styles.selected}>
        <Row gap="md" align="flex-start">
          <Column flex>
            <Text variant="subheading">{PAPER_FORMAT_NAMES[rule.format][language]}</Text>
            <Text variant="footnote" color="secondary">
              {t(`${rule.format}Hint`)}
            </Text>
          </Column>
          <Icon
            icon={isSelected ? CircleCheck : Circle}
            size="lg"
            color={isSelected ? 'accent' : 'outline'}
          />
        </Row>
        <StatRow
          stats={[
            { label: t('questions'), value: rule.questionCount, color },
            { label: t('minutes'), value: rule.durationMin, color },
            { label: t('passMark'), value: rule.passScore, color },
          ]}
        />
      </Card>
    </Touchable>
  );
}

export default function MockStartScreen({ navigation }: ScreenProps<'MockStart'>) {
  const t = useStrings(mockStrings);
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const bank = useBank();
  const category = useCategory();
  const startMock = useStartMock();
  const [chosenFormat, setChosenFormat] = useState<PaperFormat>('standard');
  const rule = bank.getPaperRule(category, chosenFormat);
  const candidateCount = listCandidates(bank.questions, rule).length;
  const isBankTooSmall = candidateCount < rule.questionCount;

  async function startExam() {
    const definition = dispatch(drawMockPaper(chosenFormat));
    if (definition && (await startMock(definition))) navigation.replace('Mock');
  }

  const footer = (
    <Column gap="sm" flex>
      {isBankTooSmall && (
        <Notice
          tone="red"
          message={t('bankTooSmall', { required: rule.questionCount, available: candidateCount })}
        />
      )}
      <Button label={t('start')} disabled={isBankTooSmall} onPress={startExam} />
    </Column>
  );

  return (
    <StudyGate title={t('mockExam')}>
      <Screen title={t('mockExam')} footer={footer}>
        <ScrollContent>
          <MockBanner />
          <Text variant="footnote" color="secondary" bold>
            {getCategoryName(category)[language]}
          </Text>
          <Column role="radiogroup" gap="md">
            {PAPER_FORMATS.map(format => (
              <FormatCard
                key={format}
                rule={bank.getPaperRule(category, format)}
                isSelected={format === chosenFormat}
                onPress={() => setChosenFormat(format)}
              />
            ))}
          </Column>
          <Notice icon={Timer} message={t('rules')} />
        </ScrollContent>
      </Screen>
    </StudyGate>
  );
}

const useStyles = createStyles(({ colors }) => ({ selected: { borderColor: colors.accent } }));

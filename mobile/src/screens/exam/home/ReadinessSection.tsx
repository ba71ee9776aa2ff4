import { CHAPTER_NAMES } from '@hoverbook/core/exam/chapters';
import { PAPER_FORMAT_NAMES } from '@hoverbook/core/exam/paper-rule';
import { getOutlook, type Readiness } from '@hoverbook/core/exam/readiness';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { ListGroup, ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { examHomeStrings } from '../../../i18n/examHomeStrings';
import { useLanguage, useStrings } from '../../../i18n/strings';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useBank, useCategory } from '../../../store/exam/examHooks';
import { createStyles } from '../../../theme/ThemeContext';
import { radius, size, space } from '../../../theme/tokens';
import { ChapterBar } from '../ChapterBar';

const WEAKEST_CHAPTER_COUNT = 3;
const COMPARED_FORMATS = ['standard', 'exam-day'] as const;
const OUTLOOK_TONES = { likely: 'green', borderline: 'orange', unlikely: 'red' } as const;

type Estimate = Extract<Readiness, { status: 'estimated' }>;

function RangeCard({ lowScore, highScore }: Estimate) {
  const t = useStrings(examHomeStrings);
  const language = useLanguage();
  const styles = useStyles();
  const bank = useBank();
  const category = useCategory();
  const rules = COMPARED_FORMATS.map(format => bank.getPaperRule(category, format));
  return (
    <Card gap="md">
      <Column>
        <Text variant="footnote" color="secondary" bold>
          {t('readiness')}
        </Text>
        <Text variant="display" color="accent">
          {lowScore}–{highScore}
        </Text>
      </Column>
      <View aria-hidden style={styles.scale}>
        <View style={[styles.range, { left: `${lowScore}%`, right: `${100 - highScore}%` }]} />
        {rules.map(({ format, passScore }) => (
          <View key={format} style={[styles.passMark, { left: `${passScore}%` }]}>
            <View style={styles.tick} />
            <Text variant="badge" color="secondary" allowFontScaling={false}>
              {passScore}
            </Text>
          </View>
        ))}
      </View>
      {rules.map(({ format, passScore }) => {
        const outlook = getOutlook(lowScore, highScore, passScore);
        return (
          <Row key={format} gap="sm" justify="space-between" wrap>
            <Text variant="footnote">
              {t('againstMark', { format: PAPER_FORMAT_NAMES[format][language], score: passScore })}
            </Text>
            <Badge tone={OUTLOOK_TONES[outlook]} label={t(outlook)} />
          </Row>
        );
      })}
      <Text variant="caption" color="hint">
        {t('rangeHint')}
      </Text>
    </Card>
  );
}

export function ReadinessSection({ readiness }: { readiness: Readiness }) {
  const t = useStrings(examHomeStrings);
  const language = useLanguage();
  const navigation = useAppNavigation();
  switch (readiness.status) {
    case 'too-few-answers':
      return (
        <Notice
          title={t('tooEarly')}
          message={t('tooFewAnswers', { count: readiness.missingCount })}
        />
      );
    case 'too-few-chapters':
      return (
        <>
          <Notice title={t('tooEarly')} message={t('tooFewChapters')} />
          <ListGroup>
            {readiness.untestedChapters.map(chapter => (
              <ListRow
                key={chapter}
                title={CHAPTER_NAMES[chapter][language]}
                onPress={() => navigation.navigate('Practice', { mode: 'chapter', chapter })}
              />
            ))}
          </ListGroup>
        </>
      );
    case 'estimated':
      return (
        <>
          <RangeCard {...readiness} />
          <Section title={t('weakest')}>
            <ListGroup>
              {readiness.chapters.slice(0, WEAKEST_CHAPTER_COUNT).map(({ chapter, score }) => (
                <ChapterBar
                  key={chapter}
                  chapter={chapter}
                  fraction={score / 100}
                  value={t('expectedScore', { score })}
                  onPress={() => navigation.navigate('Practice', { mode: 'chapter', chapter })}
                />
              ))}
            </ListGroup>
          </Section>
        </>
      );
  }
}

const useStyles = createStyles(({ colors }) => ({
  scale: {
    height: space.md,
    marginBottom: space.xl,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  range: {
    position: 'absolute',
    minWidth: space.xs,
    height: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  passMark: {
    position: 'absolute',
    top: -space.xs,
    width: space.xxl,
    marginLeft: -space.xxl / 2,
    alignItems: 'center',
  },
  tick: { width: size.thickBorder, height: space.xl, backgroundColor: colors.text },
}));

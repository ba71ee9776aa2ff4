import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { questionStrings } from '../../../i18n/questionStrings';
import { useStrings } from '../../../i18n/strings';
import { createStyles } from '../../../theme/ThemeContext';
import { radius, size, space } from '../../../theme/tokens';

const COLUMN_COUNT = 5;
const ROWS_ABOVE_CURRENT = 4;

const CELL_STATES = ['correct', 'wrong', 'answered', 'blank'] as const;

const CELL_APPEARANCE = {
  correct: { tone: 'green', icon: Check },
  wrong: { tone: 'red', icon: X },
  answered: { tone: 'blue', icon: undefined },
  blank: { tone: 'grey', icon: undefined },
} as const;

interface SheetCell {
  number: number;
  state: (typeof CELL_STATES)[number];
  isFlagged?: boolean;
}

interface CellButtonProps extends SheetCell {
  isCurrent: boolean;
  onPress(): void;
}

function CellButton({ number, state, isFlagged, isCurrent, onPress }: CellButtonProps) {
  const t = useStrings(questionStrings);
  const styles = useStyles();
  const { tone, icon } = CELL_APPEARANCE[state];
  const label = [t('cellNumber', { number }), t(`${state}Cell`), isFlagged && t('flaggedCell')];
  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.target, isCurrent && styles.current]}
    >
      <View style={[styles.cell, styles[state]]}>
        <Text
          variant="footnote"
          color="onAccent"
          tone={state === 'answered' ? undefined : tone}
          bold
        >
          {number}
        </Text>
        {icon && <Icon icon={icon} tone={tone} size="sm" />}
      </View>
      {isFlagged && (
        <View style={styles.flag}>
          <Icon icon={Flag} tone="orange" size="sm" filled />
        </View>
      )}
    </Touchable>
  );
}

interface AnswerSheetProps extends PropsWithChildren {
  cells: SheetCell[];
  currentIndex: number;
  footer?: ReactNode;
  onIndexChange(index: number): void;
  onClose(): void;
}

/** Children go above the grid. */
export function AnswerSheet({
  cells,
  currentIndex,
  footer,
  onIndexChange,
  onClose,
  children,
}: AnswerSheetProps) {
  const t = useStrings(questionStrings);
  const styles = useStyles();
  const flaggedCount = cells.filter(cell => cell.isFlagged).length;
  const firstVisibleIndex = currentIndex - ROWS_ABOVE_CURRENT * COLUMN_COUNT;
  return (
    <Sheet title={t('answerSheet')} footer={footer} fullHeight onClose={onClose}>
      <Column gap="md" style={styles.legend}>
        <Row gap="sm" wrap>
          {CELL_STATES.map(state => {
            const count = cells.filter(cell => cell.state === state).length;
            return (
              count > 0 && (
                <Badge
                  key={state}
                  {...CELL_APPEARANCE[state]}
                  label={`${t(`${state}Cell`)} ${count}`}
                />
              )
            );
          })}
          {flaggedCount > 0 && (
            <Badge tone="orange" icon={Flag} label={`${t('flaggedCell')} ${flaggedCount}`} />
          )}
        </Row>
        {children}
      </Column>
      <FlashList
        data={cells}
        numColumns={COLUMN_COUNT}
        initialScrollIndex={firstVisibleIndex > 0 ? firstVisibleIndex : undefined}
        keyExtractor={cell => String(cell.number)}
        contentContainerStyle={styles.grid}
        renderItem={({ item, index }) => (
          <CellButton
            {...item}
            isCurrent={index === currentIndex}
            onPress={() => {
              onClose();
              onIndexChange(index);
            }}
          />
        )}
      />
    </Sheet>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  legend: { paddingHorizontal: space.lg, paddingBottom: space.md },
  grid: { paddingHorizontal: space.md, paddingBottom: space.md },
  target: {
    padding: space.xxs,
    borderRadius: radius.lg,
    borderWidth: size.thickBorder,
    borderColor: colors.page,
  },
  current: { borderColor: colors.accent },
  cell: {
    minHeight: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: size.border,
  },
  correct: { borderColor: tones.green.border, backgroundColor: tones.green.fill },
  wrong: { borderColor: tones.red.border, backgroundColor: tones.red.fill },
  answered: { borderColor: colors.accent, backgroundColor: colors.accent },
  blank: { borderColor: colors.border, backgroundColor: colors.card },
  flag: {
    position: 'absolute',
    top: -space.xxs,
    right: -space.xxs,
    padding: space.xxs,
    borderRadius: radius.pill,
    backgroundColor: tones.orange.fill,
  },
}));

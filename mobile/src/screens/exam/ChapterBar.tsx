import { type Chapter, CHAPTER_NAMES } from '@hoverbook/core/exam/chapters';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLanguage } from '../../i18n/strings';
import type { ColorName } from '../../theme/themes';
import { space } from '../../theme/tokens';

interface ChapterBarProps {
  chapter: Chapter;
  fraction: number;
  value: string;
  color?: ColorName;
  onPress?(): void;
}

/** A row of a `ListGroup`. */
export function ChapterBar({ chapter, fraction, value, color, onPress }: ChapterBarProps) {
  const language = useLanguage();
  const content = (
    <Row gap="md" style={styles.row}>
      <Column gap="sm" flex>
        <Row gap="sm">
          <Text flex>{CHAPTER_NAMES[chapter][language]}</Text>
          <Text variant="caption" color="hint">
            {value}
          </Text>
        </Row>
        <ProgressBar fraction={fraction} color={color} />
      </Column>
      {onPress && <Icon icon={ChevronRight} size="sm" color="hint" />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
});

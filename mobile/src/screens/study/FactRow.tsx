import { type LocalizedText, pickText } from '@hoverbook/core/common/language';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLanguage, useStrings } from '../../i18n/strings';
import { studyStrings } from '../../i18n/studyStrings';
import { size, space } from '../../theme/tokens';

interface FactRowProps {
  fact: { label: LocalizedText; value: LocalizedText };
  isValueHidden?: boolean;
  onPress?(): void;
}

/** A label and its value, which moves to a line of its own when both do not fit. */
export function FactRow({ fact, isValueHidden, onPress }: FactRowProps) {
  const t = useStrings(studyStrings);
  const language = useLanguage();
  const content = (
    <Row wrap justify="space-between" style={styles.row}>
      <Text variant="footnote" color="secondary">
        {pickText(fact.label, language)}
      </Text>
      {isValueHidden ? (
        <Badge label={t('reveal')} />
      ) : (
        <Text bold>{pickText(fact.value, language)}</Text>
      )}
    </Row>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.input,
    alignContent: 'center',
    columnGap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
});

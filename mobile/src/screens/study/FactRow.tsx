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

export function FactRow({ fact, isValueHidden, onPress }: FactRowProps) {
  const t = useStrings(studyStrings);
  const language = useLanguage();
  const content = (
    <Row gap="lg" style={styles.row}>
      <Text variant="footnote" color="secondary" flex>
        {pickText(fact.label, language)}
      </Text>
      {isValueHidden ? (
        <Badge label={t('reveal')} />
      ) : (
        <Text align="right" bold style={styles.value}>
          {pickText(fact.value, language)}
        </Text>
      )}
    </Row>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.input,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  value: { maxWidth: '55%' },
});

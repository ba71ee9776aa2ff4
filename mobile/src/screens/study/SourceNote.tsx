import { type LocalizedText, pickText } from '@hoverbook/core/common/language';
import Scale from 'lucide-react-native/icons/scale';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useLanguage, useStrings } from '../../i18n/strings';
import { studyStrings } from '../../i18n/studyStrings';

export function SourceNote({ source }: { source: LocalizedText }) {
  const t = useStrings(studyStrings);
  const language = useLanguage();
  return (
    <Row gap="sm" align="flex-start">
      <Icon icon={Scale} size="sm" color="hint" />
      <Text variant="caption" color="hint" flex>
        {t('source', { source: pickText(source, language) })}
      </Text>
    </Row>
  );
}

import { IMPORT_FORMATS, type ImportKind } from '@hoverbook/core/import/import-job';
import { MAX_FILE_MEGABYTES, MAX_RECORD_COUNT } from '@hoverbook/core/import/limits';
import FileUp from 'lucide-react-native/icons/file-up';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { importKindStrings, importStrings } from '../../i18n/importStrings';
import { useStrings } from '../../i18n/strings';
import { IntroCard } from './IntroCard';
import type { FileUpload } from './usePreviewRequest';

/** Says which files can be imported, or shows the progress of the chosen one. */
export function FileCard({ kind, upload }: { kind: ImportKind; upload?: FileUpload }) {
  const t = useStrings(importStrings);
  const tKind = useStrings(importKindStrings[kind]);
  if (upload) {
    const percent = Math.round(upload.fraction * 100);
    return (
      <IntroCard
        icon={FileUp}
        title={upload.fileName}
        message={percent < 100 ? t('uploading', { percent }) : t('reading')}
      >
        <ProgressBar fraction={upload.fraction} />
      </IntroCard>
    );
  }
  return (
    <IntroCard icon={FileUp} title={tKind('heading')} message={tKind('help')}>
      <Row gap="xs" justify="center" wrap>
        {IMPORT_FORMATS[kind].map(format => (
          <Badge key={format} label={format} tone="grey" />
        ))}
      </Row>
      <Text variant="caption" color="hint" align="center">
        {t('limits', {
          megabytes: MAX_FILE_MEGABYTES,
          rowCount: MAX_RECORD_COUNT.toLocaleString('en'),
        })}
      </Text>
    </IntroCard>
  );
}

import { TABLE_FORMATS } from '@hoverbook/core/import/export';
import type { ImportKind } from '@hoverbook/core/import/import-job';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import { ListGroup, ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useToast } from '../../components/useToast';
import { importStrings } from '../../i18n/importStrings';
import { useStrings } from '../../i18n/strings';
import { useAppDispatch } from '../../store/hooks';
import { shareTemplate } from '../../store/import/importThunks';

const FORMAT_STYLES = {
  xlsx: { icon: FileSpreadsheet, tone: 'green' },
  csv: { icon: FileText, tone: 'teal' },
} as const;

export function TemplateSection({ kind }: { kind: ImportKind }) {
  const t = useStrings(importStrings);
  const dispatch = useAppDispatch();
  const toast = useToast();
  return (
    <Section title={t('templates')}>
      <ListGroup>
        {TABLE_FORMATS.map(format => (
          <ListRow
            key={format}
            {...FORMAT_STYLES[format]}
            title={t(format)}
            onPress={() => dispatch(shareTemplate({ kind, format })).catch(toast.showError)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

import type { ImportJob, ListedEntry, Outcome } from '@hoverbook/core/import/import-job';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { ListGroup, ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { importStrings } from '../../i18n/importStrings';
import { useStrings } from '../../i18n/strings';
import { useListImportEntriesInfiniteQuery } from '../../store/import/importApi';
import { EntryCard } from './EntryCard';
import { OUTCOME_STYLES } from './outcomes';
import { OutcomeTabs } from './OutcomeTabs';
import type { ImportPreview } from './usePreviewRequest';

const OUTCOMES_BY_URGENCY: Outcome[] = ['refused', 'outdated', 'added'];

const getEntryKey = (entry: ListedEntry) => String(entry.position);

function getInitialOutcome({ counts }: ImportJob): Outcome {
  return OUTCOMES_BY_URGENCY.find(outcome => counts[outcome] > 0) ?? 'duplicate';
}

export function PreviewList({ preview, onRestart }: { preview: ImportPreview; onRestart(): void }) {
  const t = useStrings(importStrings);
  const { job, fileName } = preview;
  const [outcome, setOutcome] = useState(getInitialOutcome(job));
  const query = useListImportEntriesInfiniteQuery({ id: job.id, outcome });
  return (
    <PagedList
      query={query}
      getKey={getEntryKey}
      renderItem={entry => <EntryCard entry={entry} lineUnit={job.lineUnit} />}
      header={
        <Column gap="md">
          <ListGroup>
            <ListRow
              icon={FileText}
              title={fileName ?? t('pastedText')}
              subtitle={t('nothingSaved')}
              trailing={<Button label={t('change')} variant="plain" compact onPress={onRestart} />}
            />
          </ListGroup>
          <OutcomeTabs counts={job.counts} value={outcome} onChange={setOutcome} />
        </Column>
      }
      empty={
        <EmptyState
          icon={OUTCOME_STYLES[outcome].icon}
          tone="grey"
          title={t('noEntriesTitle')}
          message={t('noEntriesMessage')}
        />
      }
    />
  );
}

import { countRecordsToSave, type ImportJob } from '@hoverbook/core/import/import-job';
import { Column } from '../../components/Layout';
import { ProgressRing } from '../../components/ProgressRing';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { importStrings } from '../../i18n/importStrings';
import { useStrings } from '../../i18n/strings';

export function ProgressStep({ job, processedCount }: { job: ImportJob; processedCount: number }) {
  const t = useStrings(importStrings);
  const totalCount = countRecordsToSave(job);
  const percent = Math.floor((processedCount / totalCount) * 100);
  return (
    <Screen title={t('saving')}>
      <Column
        accessible
        role="progressbar"
        aria-label={t('saving')}
        aria-valuemin={0}
        aria-valuemax={totalCount}
        aria-valuenow={processedCount}
        gap="lg"
        align="center"
        justify="center"
        flex
      >
        <ProgressRing fraction={processedCount / totalCount} size="lg">
          <Text variant="title">{percent}%</Text>
        </ProgressRing>
        <Text color="secondary">{t('savingProgress', { processedCount, totalCount })}</Text>
      </Column>
    </Screen>
  );
}

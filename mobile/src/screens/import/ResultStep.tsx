import type { ImportJob } from '@hoverbook/core/import/import-job';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Button } from '../../components/Button';
import { ListGroup, ListRow } from '../../components/ListRow';
import { Screen, ScrollContent } from '../../components/Screen';
import { Text } from '../../components/Text';
import { commonStrings } from '../../i18n/commonStrings';
import { importKindStrings, importStrings } from '../../i18n/importStrings';
import { useStrings } from '../../i18n/strings';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { IntroCard } from './IntroCard';
import { OUTCOME_STYLES } from './outcomes';

const EXPLAINED_OUTCOMES = ['outdated', 'duplicate', 'refused'] as const;

interface ResultStepProps {
  job: ImportJob;
  savedCount: number;
  onRestart(): void;
}

export function ResultStep({ job, savedCount, onRestart }: ResultStepProps) {
  const t = useStrings(importStrings);
  const tKind = useStrings(importKindStrings[job.kind]);
  const tCommon = useStrings(commonStrings);
  const navigation = useAppNavigation();
  const outcomes = EXPLAINED_OUTCOMES.filter(outcome => job.counts[outcome] > 0);
  return (
    <Screen
      title={tKind('title')}
      footer={
        <>
          <Button label={t('importAnother')} variant="secondary" flex={1} onPress={onRestart} />
          <Button label={tCommon('done')} flex={1} onPress={navigation.goBack} />
        </>
      }
    >
      <ScrollContent>
        <IntroCard
          icon={CircleCheck}
          tone="green"
          title={tKind('saved', { count: savedCount })}
          message={tKind('savedHelp')}
        />
        {outcomes.length > 0 && (
          <ListGroup>
            {outcomes.map(outcome => (
              <ListRow
                key={outcome}
                {...OUTCOME_STYLES[outcome]}
                title={t(outcome)}
                subtitle={t(`${outcome}Help`)}
                trailing={<Text variant="subheading">{job.counts[outcome]}</Text>}
              />
            ))}
          </ListGroup>
        )}
      </ScrollContent>
    </Screen>
  );
}

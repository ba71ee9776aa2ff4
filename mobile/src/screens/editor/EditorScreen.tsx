import type { EditorOverview } from '@hoverbook/core/editor/records';
import { RESOURCES } from '@hoverbook/core/editor/resources';
import { useIsFocused } from '@react-navigation/native';
import FileInput from 'lucide-react-native/icons/file-input';
import FileOutput from 'lucide-react-native/icons/file-output';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { ListGroup, ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen, ScrollContent } from '../../components/Screen';
import { Section } from '../../components/Section';
import { editorStrings } from '../../i18n/editorStrings';
import { useStrings } from '../../i18n/strings';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useGetEditorOverviewQuery } from '../../store/editor/editorApi';
import { EditorGate } from './EditorGate';
import { QueueHero } from './QueueHero';
import { RESOURCE_DEFINITIONS, type ResourceGroup } from './resourceDefinitions';

function ResourceSections({ recordCounts }: Pick<EditorOverview, 'recordCounts'>) {
  const t = useStrings(editorStrings);
  const navigation = useAppNavigation();

  const renderResourceRows = (group: ResourceGroup) =>
    RESOURCES.filter(resource => RESOURCE_DEFINITIONS[resource].group === group).map(resource => (
      <ListRow
        key={resource}
        title={t(resource)}
        value={String(recordCounts[resource])}
        icon={RESOURCE_DEFINITIONS[resource].icon}
        tone={RESOURCE_DEFINITIONS[resource].tone}
        onPress={() => navigation.navigate('Records', { resource })}
      />
    ));

  return (
    <>
      <Section title={t('examBank')}>
        <ListGroup>
          {renderResourceRows('examBank')}
          <ListRow
            title={t('importQuestions')}
            icon={FileInput}
            tone="grey"
            onPress={() => navigation.navigate('Import', { kind: 'questions' })}
          />
          <ListRow
            title={t('exportQuestions')}
            icon={FileOutput}
            tone="grey"
            onPress={() => navigation.navigate('ExportQuestions')}
          />
        </ListGroup>
      </Section>
      <Section title={t('catalog')}>
        <ListGroup>
          {renderResourceRows('catalog')}
          <ListRow
            title={t('priceReports')}
            icon={ReceiptText}
            tone="orange"
            onPress={() => navigation.navigate('PriceReports')}
          />
        </ListGroup>
      </Section>
      <Section title={t('directory')}>
        <ListGroup>
          {renderResourceRows('directory')}
          <ListRow
            title={t('importPlaces')}
            icon={FileInput}
            tone="grey"
            onPress={() => navigation.navigate('Import', { kind: 'places' })}
          />
        </ListGroup>
      </Section>
    </>
  );
}

function EditorHub() {
  const t = useStrings(editorStrings);
  // Refetches each time the screen is shown. `data` keeps the last counts meanwhile.
  const query = useGetEditorOverviewQuery(undefined, {
    skip: !useIsFocused(),
    refetchOnMountOrArgChange: true,
  });
  return (
    <Screen title={t('title')}>
      <ScrollContent onRefresh={query.refetch}>
        <QueryView query={{ ...query, currentData: query.data }}>
          {overview => (
            <>
              <QueueHero overview={overview} />
              <ResourceSections recordCounts={overview.recordCounts} />
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}

export default function EditorScreen() {
  return (
    <EditorGate>
      <EditorHub />
    </EditorGate>
  );
}

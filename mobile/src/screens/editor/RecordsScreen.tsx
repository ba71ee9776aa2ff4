import { pickText } from '@hoverbook/core/common/language';
import type { RecordSummary } from '@hoverbook/core/editor/record-summaries';
import type { RecordFilters } from '@hoverbook/core/editor/records';
import { isCreatable } from '@hoverbook/core/editor/resources';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Card } from '../../components/Card';
import { ModelThumbnail } from '../../components/catalog/ModelThumbnail';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/form/SearchField';
import { useSearchQuery } from '../../components/form/useSearchQuery';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { editorStrings } from '../../i18n/editorStrings';
import { useLanguage, useStrings } from '../../i18n/strings';
import type { ScreenProps } from '../../navigation/routes';
import { useListRecordsInfiniteQuery } from '../../store/editor/editorApi';
import { EditorGate } from './EditorGate';
import { RecordFilterBar } from './RecordFilterBar';
import { RESOURCE_DEFINITIONS } from './resourceDefinitions';

const getSummaryKey = (summary: RecordSummary) => summary.id;

function RecordCard({ summary, onPress }: { summary: RecordSummary; onPress(): void }) {
  const language = useLanguage();
  const subtitle = pickText(summary.subtitle, language);
  return (
    <Card flush onPress={onPress}>
      <Row gap="md" padding="md">
        {summary.imageUrl ? (
          <ModelThumbnail model={{ images: [summary.imageUrl] }} size="sm" />
        ) : null}
        <Column gap="xxs" padding="xxs" flex>
          <Text numberOfLines={2} bold>
            {pickText(summary.title, language)}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="hint" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        <Icon icon={ChevronRight} size="sm" color="hint" />
      </Row>
    </Card>
  );
}

function RecordList({ route, navigation }: ScreenProps<'Records'>) {
  const { resource, status } = route.params;
  const definition = RESOURCE_DEFINITIONS[resource];
  const t = useStrings(editorStrings);
  const [filters, setFilters] = useState<RecordFilters>({ status });
  const [searchText, setSearchText] = useState('');
  const q = useSearchQuery(searchText);
  const query = useListRecordsInfiniteQuery(
    { resource, q, ...filters },
    { refetchOnMountOrArgChange: true },
  );
  const totalCount = query.currentData?.pages[0]?.total ?? 0;

  const openNewRecord = () =>
    navigation.navigate('Record', { resource, chapter: filters.chapter, kind: filters.kind });
  const createAction = isCreatable(resource)
    ? { label: t('newItem', { item: t(`${resource}-item`) }), onPress: openNewRecord }
    : undefined;

  return (
    <Screen
      title={t(resource)}
      actions={createAction && <IconButton icon={Plus} color="accent" {...createAction} />}
    >
      <PagedList
        query={query}
        getKey={getSummaryKey}
        header={
          <Column gap="sm">
            <SearchField
              placeholder={t('search')}
              value={searchText}
              onChangeText={setSearchText}
            />
            <RecordFilterBar
              filterNames={definition.filters}
              filters={filters}
              onChange={setFilters}
            />
            {totalCount > 0 && (
              <Text variant="caption" color="hint">
                {t('resultCount', { count: totalCount })}
              </Text>
            )}
          </Column>
        }
        renderItem={summary => (
          <RecordCard
            summary={summary}
            onPress={() => navigation.navigate('Record', { resource, id: summary.id })}
          />
        )}
        empty={
          <EmptyState
            icon={definition.icon}
            tone={definition.tone}
            title={t(q ? 'noMatchesTitle' : 'emptyTitle')}
            message={t(q ? 'noMatchesMessage' : 'emptyMessage')}
            action={createAction}
          />
        }
      />
    </Screen>
  );
}

export default function RecordsScreen(props: ScreenProps<'Records'>) {
  return (
    <EditorGate>
      <RecordList {...props} />
    </EditorGate>
  );
}

import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';
import { Chip } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { QueryView } from '../../../components/QueryView';
import { ScrollContent } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { searchStrings } from '../../../i18n/searchStrings';
import { useStrings } from '../../../i18n/strings';
import { listLoadedItems } from '../../../store/api';
import { useListModelsInfiniteQuery } from '../../../store/catalog/catalogApi';
import { useOfflineCopy } from '../../../store/useOfflineCopy';
import { space } from '../../../theme/tokens';
import { ModelCard } from '../ModelCard';

const POPULAR_MODEL_COUNT = 5;

interface SearchSuggestionsProps {
  recentQueries: string[];
  onPickQuery(query: string): void;
  onClearHistory(): void;
}

export function SearchSuggestions({
  recentQueries,
  onPickQuery,
  onClearHistory,
}: SearchSuggestionsProps) {
  const t = useStrings(searchStrings);
  const popularQuery = useOfflineCopy(
    useListModelsInfiniteQuery({ sort: 'views', pageSize: POPULAR_MODEL_COUNT }),
  );
  return (
    <ScrollContent>
      {recentQueries.length > 0 && (
        <Column>
          <Row>
            <Text variant="heading" role="heading" flex>
              {t('history')}
            </Text>
            <IconButton
              icon={Trash}
              color="secondary"
              label={t('clearHistory')}
              onPress={onClearHistory}
            />
          </Row>
          <Row wrap style={styles.queries}>
            {recentQueries.map(query => (
              <Chip key={query} label={query} onPress={() => onPickQuery(query)} />
            ))}
          </Row>
        </Column>
      )}
      <Section title={t('popular')}>
        <QueryView query={popularQuery}>
          {popular =>
            listLoadedItems(popular).map(model => <ModelCard key={model.id} model={model} />)
          }
        </QueryView>
      </Section>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ queries: { columnGap: space.sm } });

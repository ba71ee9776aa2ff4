import type { ModelFilters } from '@hoverbook/core/catalog/model-query';
import { useEffect, useState } from 'react';
import { SearchField } from '../../../components/form/SearchField';
import { useSearchQuery } from '../../../components/form/useSearchQuery';
import { useToast } from '../../../components/useToast';
import { catalogStrings } from '../../../i18n/catalogStrings';
import { searchStrings } from '../../../i18n/searchStrings';
import { useStrings } from '../../../i18n/strings';
import type { ScreenProps } from '../../../navigation/routes';
import { useSearchHistory } from '../../../store/catalog/useSearchHistory';
import { ScreenWithTray } from '../compare/ScreenWithTray';
import { ListControls } from '../ListControls';
import { FilterBar } from './FilterBar';
import { SearchResults } from './SearchResults';
import { SearchSuggestions } from './SearchSuggestions';

export default function SearchScreen({ navigation }: ScreenProps<'Search'>) {
  const t = useStrings(catalogStrings);
  const tSearch = useStrings(searchStrings);
  const toast = useToast();
  const history = useSearchHistory();
  const [text, setText] = useState('');
  const [filters, setFilters] = useState<ModelFilters>({});
  const q = useSearchQuery(text);
  const hasFilters = Object.values(filters).some(value => value !== undefined);

  // Results appear while typing, so opening one counts as submitting the query.
  useEffect(
    () => navigation.addListener('blur', () => history.addQuery(text)),
    [navigation, history, text],
  );

  function repeatQuery(query: string) {
    setText(query);
    void history.addQuery(query);
  }

  const emptyState = hasFilters
    ? {
        message: t('tryFewerFilters'),
        action: { label: t('clearFilters'), onPress: () => setFilters({}) },
      }
    : {
        message: t('tryOtherWords'),
        action: { label: tSearch('clearSearch'), onPress: () => setText('') },
      };

  return (
    <ScreenWithTray
      title={
        <SearchField
          autoFocus
          placeholder={t('searchCatalog')}
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => history.addQuery(text)}
        />
      }
    >
      <ListControls>
        <FilterBar filters={filters} onChange={setFilters} />
      </ListControls>
      {q !== '' || hasFilters ? (
        <SearchResults filters={{ ...filters, q }} emptyState={emptyState} />
      ) : (
        <SearchSuggestions
          recentQueries={history.queries}
          onPickQuery={repeatQuery}
          onClearHistory={() => history.clearQueries().catch(toast.showError)}
        />
      )}
    </ScreenWithTray>
  );
}

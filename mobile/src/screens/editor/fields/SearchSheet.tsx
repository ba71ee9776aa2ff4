import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, type ReactNode, useState } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { SearchField } from '../../../components/form/SearchField';
import { List } from '../../../components/List';
import { Sheet } from '../../../components/Sheet';
import { editorStrings } from '../../../i18n/editorStrings';
import { useStrings } from '../../../i18n/strings';

interface SearchSheetProps<Item> {
  title: string;
  placeholder: string;
  footer: ReactNode;
  searchItems(searchText: string): readonly Item[];
  renderItem(item: Item): ReactElement;
  onClose(): void;
}

/** A picker over content that is already on the phone. */
export function SearchSheet<Item extends { id: string }>(props: SearchSheetProps<Item>) {
  const { placeholder, searchItems, renderItem, ...sheetProps } = props;
  const t = useStrings(editorStrings);
  const [searchText, setSearchText] = useState('');
  return (
    <Sheet {...sheetProps} fullHeight>
      <List
        items={searchItems(searchText)}
        getKey={item => item.id}
        renderItem={renderItem}
        header={
          <SearchField placeholder={placeholder} value={searchText} onChangeText={setSearchText} />
        }
        empty={
          <EmptyState icon={SearchX} title={t('noMatchesTitle')} message={t('noMatchesMessage')} />
        }
      />
    </Sheet>
  );
}

import type { Model } from '@hoverbook/core/catalog/model';
import { formatRetailPrice } from '@hoverbook/core/catalog/prices';
import { localizeResource } from '@hoverbook/core/common/language';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { catalogStrings } from '../../i18n/catalogStrings';
import { useLanguage, useStrings } from '../../i18n/strings';
import { useListModelsInfiniteQuery } from '../../store/catalog/catalogApi';
import { useModelsByIds } from '../../store/catalog/useModelsByIds';
import { createStyles } from '../../theme/ThemeContext';
import { radius, size, space } from '../../theme/tokens';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { EmptyState } from '../EmptyState';
import { SearchField } from '../form/SearchField';
import { useSearchQuery } from '../form/useSearchQuery';
import { HorizontalScroller } from '../HorizontalScroller';
import { Icon } from '../Icon';
import { Column } from '../Layout';
import { PagedList } from '../PagedList';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useToast } from '../useToast';
import { ModelThumbnail } from './ModelThumbnail';

interface ModelPickerSheetProps {
  title?: string;
  selectedIds: readonly string[];
  /** With 1, a choice replaces the selection and closes the sheet. */
  maxCount: number;
  /** Called on every tap, with the new selection and the model that was added or removed. */
  onChange(selectedIds: string[], changedModel: Model): void;
  onClose(): void;
}

interface ModelOptionProps {
  model: Model;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress(): void;
}

function ModelOption({ model, role, isSelected, onPress }: ModelOptionProps) {
  const language = useLanguage();
  const styles = useStyles();
  const { name } = localizeResource(model, language);
  return (
    <Touchable
      role={role}
      aria-label={name}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <ModelThumbnail model={model} size="sm" />
      <Column flex>
        <Text bold>{name}</Text>
        <Text variant="caption" color="secondary">
          {formatRetailPrice(model, language)}
        </Text>
      </Column>
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        color={isSelected ? 'accent' : 'outline'}
        size="lg"
      />
    </Touchable>
  );
}

export function ModelPickerSheet(props: ModelPickerSheetProps) {
  const { title, selectedIds, maxCount, onChange, onClose } = props;
  const t = useStrings(catalogStrings);
  const language = useLanguage();
  const toast = useToast();
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  const q = useSearchQuery(searchText);
  const query = useListModelsInfiniteQuery({ q });
  const isSingle = maxCount === 1;
  const selectedModels = useModelsByIds(isSingle ? [] : selectedIds);

  function toggleModel(model: Model) {
    if (isSingle) {
      onClose();
      onChange([model.id], model);
    } else if (selectedIds.includes(model.id)) {
      onChange(
        selectedIds.filter(id => id !== model.id),
        model,
      );
    } else if (selectedIds.length < maxCount) {
      onChange([...selectedIds, model.id], model);
    } else {
      toast.showInfo(t('selectionFull', { count: maxCount }));
    }
  }

  const doneLabel = t('doneWithCount', { count: selectedIds.length, maxCount });
  return (
    <Sheet
      title={title ?? t(isSingle ? 'chooseModel' : 'chooseModels')}
      onClose={onClose}
      fullHeight
      footer={!isSingle && <Button label={doneLabel} flex={1} onPress={onClose} />}
    >
      <Column gap="xs" style={styles.controls}>
        <SearchField
          placeholder={t('searchModels')}
          value={searchText}
          onChangeText={setSearchText}
        />
        {selectedModels.length > 0 && (
          <HorizontalScroller>
            {selectedModels.map(model => (
              <Chip
                key={model.id}
                label={localizeResource(model, language).name}
                trailingIcon={X}
                onPress={() => toggleModel(model)}
              />
            ))}
          </HorizontalScroller>
        )}
      </Column>
      <PagedList
        query={query}
        getKey={model => model.id}
        renderItem={model => (
          <ModelOption
            model={model}
            role={isSingle ? 'radio' : 'checkbox'}
            isSelected={selectedIds.includes(model.id)}
            onPress={() => toggleModel(model)}
          />
        )}
        empty={
          <EmptyState icon={SearchX} title={t('noModelsTitle')} message={t('tryOtherWords')} />
        }
      />
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  controls: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    paddingRight: space.md,
    borderRadius: radius.card,
    borderWidth: size.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedOption: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));

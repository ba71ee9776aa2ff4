import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { IconButton } from '../../../components/IconButton';
import { ListGroup, ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { editorFieldStrings } from '../../../i18n/editorFieldStrings';
import { useStrings } from '../../../i18n/strings';

interface EntryMenuProps {
  name: string;
  index: number;
  entryCount: number;
  minEntryCount?: number;
  onSwap(otherIndex: number): void;
  onRemove(): void;
}

/** Moves or removes one entry of an ordered list. */
export function EntryMenu(props: EntryMenuProps) {
  const { name, index, entryCount, minEntryCount = 0, onSwap, onRemove } = props;
  const t = useStrings(editorFieldStrings);
  const [isOpen, setIsOpen] = useState(false);

  function swapEntry(otherIndex: number) {
    setIsOpen(false);
    onSwap(otherIndex);
  }

  function removeEntry() {
    setIsOpen(false);
    onRemove();
  }

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        color="hint"
        label={t('actionsFor', { name })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={name} onClose={() => setIsOpen(false)}>
          <ListGroup>
            {index > 0 && (
              <ListRow title={t('moveUp')} icon={ArrowUp} onPress={() => swapEntry(index - 1)} />
            )}
            {index < entryCount - 1 && (
              <ListRow
                title={t('moveDown')}
                icon={ArrowDown}
                onPress={() => swapEntry(index + 1)}
              />
            )}
            {entryCount > minEntryCount && (
              <ListRow title={t('remove')} icon={Trash} isDestructive onPress={removeEntry} />
            )}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}

import Check from 'lucide-react-native/icons/check';
import { Icon } from './Icon';
import { ListGroup, ListRow } from './ListRow';
import type { Option } from './options';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
  onClose(): void;
}

/** Picks one of a few options, and closes. */
export function OptionSheet<Value>(props: OptionSheetProps<Value>) {
  const { title, options, value, onChange, onClose } = props;
  return (
    <Sheet title={title} onClose={onClose}>
      <ListGroup>
        {options.map(option => (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          >
            <ListRow
              title={option.label}
              subtitle={option.description}
              trailing={option.value === value && <Icon icon={Check} color="accent" />}
            />
          </Touchable>
        ))}
      </ListGroup>
    </Sheet>
  );
}

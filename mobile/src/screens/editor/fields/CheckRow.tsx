import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Touchable } from '../../../components/Touchable';

interface CheckRowProps {
  title: string;
  subtitle?: string;
  isChecked: boolean;
  onPress(): void;
}

export function CheckRow({ isChecked, onPress, ...rowProps }: CheckRowProps) {
  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={onPress}>
      <ListRow
        {...rowProps}
        trailing={
          <Icon
            icon={isChecked ? SquareCheck : Square}
            color={isChecked ? 'accent' : 'outline'}
            size="lg"
          />
        }
      />
    </Touchable>
  );
}

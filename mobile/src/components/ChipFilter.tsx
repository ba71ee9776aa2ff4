import { commonStrings } from '../i18n/commonStrings';
import { useStrings } from '../i18n/strings';
import { Chip } from './Chip';
import { HorizontalScroller } from './HorizontalScroller';
import type { Option } from './options';

interface ChipFilterProps<Value> {
  options: readonly Option<Value>[];
  /** Undefined selects "All". */
  value: Value | undefined;
  allLabel?: string;
  onChange(value: NoInfer<Value> | undefined): void;
}

/** A line of chips that selects one of `options`, or all of them. */
export function ChipFilter<Value extends string>(props: ChipFilterProps<Value>) {
  const { options, value, allLabel, onChange } = props;
  const t = useStrings(commonStrings);
  return (
    <HorizontalScroller>
      <Chip
        label={allLabel ?? t('all')}
        selected={value === undefined}
        onPress={() => onChange(undefined)}
      />
      {options.map(option => (
        <Chip
          key={option.value}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </HorizontalScroller>
  );
}

import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, HorizontalScroller } from '../../components/Chip';
import { Column } from '../../components/Layout';
import { commonStrings } from '../../i18n/commonStrings';
import { useStrings } from '../../i18n/strings';
import { space } from '../../theme/tokens';

/** Controls that stay in view above a list. */
export function ListControls({ children }: PropsWithChildren) {
  return (
    <Column gap="xs" style={styles.controls}>
      {children}
    </Column>
  );
}

interface ChipFilterProps<Value> {
  values: readonly Value[];
  getLabel(value: Value): string;
  /** Undefined selects "All". */
  selectedValue: Value | undefined;
  onChange(value: NoInfer<Value> | undefined): void;
}

export function ChipFilter<Value extends string>(props: ChipFilterProps<Value>) {
  const { values, getLabel, selectedValue, onChange } = props;
  const t = useStrings(commonStrings);
  return (
    <HorizontalScroller>
      <Chip
        label={t('all')}
        selected={selectedValue === undefined}
        onPress={() => onChange(undefined)}
      />
      {values.map(value => (
        <Chip
          key={value}
          label={getLabel(value)}
          selected={value === selectedValue}
          onPress={() => onChange(value)}
        />
      ))}
    </HorizontalScroller>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.lg, paddingBottom: space.xs },
});

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import {
  type FieldArray,
  type FieldArrayPath,
  type FieldValues,
  get,
  useFieldArray,
  useFormState,
  useWatch,
} from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { ListGroup } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { editorFieldStrings } from '../../../i18n/editorFieldStrings';
import { useStrings } from '../../../i18n/strings';
import { size, space } from '../../../theme/tokens';
import { EntryMenu } from './EntryMenu';
import type { ControlProps } from './fieldProps';

interface EntryProps extends PropsWithChildren {
  title: string;
  isNew: boolean;
  isInvalid: boolean;
  menu: ReactNode;
}

function Entry({ title, isNew, isInvalid, menu, children }: EntryProps) {
  const [isExpanded, setIsExpanded] = useState(isNew);
  if (isInvalid && !isExpanded) setIsExpanded(true);
  return (
    <>
      <Row>
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.header}
        >
          <Icon icon={isExpanded ? ChevronDown : ChevronRight} size="sm" color="hint" />
          <Text numberOfLines={2} flex>
            {title}
          </Text>
        </Touchable>
        {menu}
      </Row>
      {isExpanded && (
        <Column gap="lg" style={styles.fields}>
          {children}
        </Column>
      )}
    </>
  );
}

interface EntryListProps<
  Values extends FieldValues,
  Name extends FieldArrayPath<Values>,
  Output,
> extends ControlProps<Values, Output> {
  name: Name;
  title: string;
  addLabel: string;
  createEntry(): FieldArray<Values, Name>;
  describeEntry(entry: FieldArray<Values, Name>): string;
  /** Renders the fields of the entry at `index`. */
  children(index: number): ReactNode;
}

/** An ordered list of entries, each of which expands into its own fields. */
export function EntryList<Values extends FieldValues, Name extends FieldArrayPath<Values>, Output>(
  props: EntryListProps<Values, Name, Output>,
) {
  const {
    control,
    name,
    title,
    addLabel,
    createEntry,
    describeEntry,
    children: renderFields,
  } = props;
  const t = useStrings(editorFieldStrings);
  const { fields, append, remove, swap } = useFieldArray({ control, name });
  const [initialKeys] = useState(() => fields.map(field => field.id));
  // `fields` has the entries' keys, but not the text typed since the list last changed.
  const entries: FieldArray<Values, Name>[] = get(useWatch({ control }), name);
  const { errors } = useFormState({ control });
  const listError = get(errors, `${name}.root.message`) ?? get(errors, `${name}.message`);

  function renderEntry(field: (typeof fields)[number], index: number) {
    const entryTitle = describeEntry(entries[index] ?? field) || t('untitled');
    return (
      <Entry
        key={field.id}
        title={entryTitle}
        isNew={!initialKeys.includes(field.id)}
        isInvalid={Boolean(get(errors, `${name}.${index}`))}
        menu={
          <EntryMenu
            name={entryTitle}
            index={index}
            entryCount={fields.length}
            onSwap={otherIndex => swap(index, otherIndex)}
            onRemove={() => remove(index)}
          />
        }
      >
        {renderFields(index)}
      </Entry>
    );
  }

  return (
    <Section title={title}>
      {fields.length > 0 && <ListGroup>{fields.map(renderEntry)}</ListGroup>}
      {typeof listError === 'string' && (
        <Text variant="footnote" color="danger" role="alert">
          {listError}
        </Text>
      )}
      <Button
        label={addLabel}
        icon={Plus}
        variant="tinted"
        compact
        onPress={() => append(createEntry())}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  header: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.button,
    paddingLeft: space.lg,
    paddingVertical: space.sm,
  },
  fields: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});

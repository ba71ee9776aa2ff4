import { localizeResource } from '@hoverbook/core/common/language';
import { type ModelTag, selectModelTags } from '@hoverbook/core/community/model-tag';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { circleStrings } from '../../i18n/circleStrings';
import { useLanguage, useStrings } from '../../i18n/strings';
import { space } from '../../theme/tokens';
import { Chip } from '../Chip';
import { Field } from '../form/Field';
import { Row } from '../Layout';
import { ModelPickerSheet } from './ModelPickerSheet';

interface ModelTagsFieldProps {
  label: string;
  models: ModelTag[];
  maxCount: number;
  onChange(models: ModelTag[]): void;
}

export function ModelTagsField({ label, models, maxCount, onChange }: ModelTagsFieldProps) {
  const t = useStrings(circleStrings);
  const language = useLanguage();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Field label={label}>
      <Row wrap style={styles.chips}>
        {models.map(model => (
          <Chip
            key={model.id}
            label={localizeResource(model, language).name}
            trailingIcon={X}
            selected
            onPress={() => onChange(models.filter(({ id }) => id !== model.id))}
          />
        ))}
        {models.length < maxCount && (
          <Chip icon={Plus} label={t('addModel')} onPress={() => setIsPickerOpen(true)} />
        )}
      </Row>
      {isPickerOpen && (
        <ModelPickerSheet
          title={label}
          selectedIds={models.map(model => model.id)}
          maxCount={maxCount}
          onChange={(ids, { id, name, en }) =>
            onChange(selectModelTags(ids, [...models, { id, name, en: { name: en.name } }]))
          }
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ chips: { columnGap: space.sm } });

import {
  AIRCRAFT_NAMES,
  AIRCRAFT_TYPES,
  getCategoryName,
  joinCategory,
  LEVEL_NAMES,
  LICENCE_LEVELS,
  type LicenceCategory,
  splitCategory,
} from '@hoverbook/core/exam/categories';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { Field } from '../../../components/form/Field';
import { Grid } from '../../../components/Grid';
import { createOptions } from '../../../components/options';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/Sheet';
import { commonStrings } from '../../../i18n/commonStrings';
import { examHomeStrings } from '../../../i18n/examHomeStrings';
import { useLanguage, useStrings } from '../../../i18n/strings';
import { useCategory, useCategoryQuestions } from '../../../store/exam/examHooks';
import { updateStudyPreferences } from '../../../store/exam/studyPreferencesSlice';
import { useAppDispatch } from '../../../store/hooks';

export function LicencePicker() {
  const t = useStrings(examHomeStrings);
  const tCommon = useStrings(commonStrings);
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const category = useCategory();
  const questionCount = useCategoryQuestions().length;
  const [isOpen, setIsOpen] = useState(false);
  const { aircraft, level } = splitCategory(category);
  const chooseCategory = (value: LicenceCategory) =>
    dispatch(updateStudyPreferences({ category: value }));
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <Chip
        label={getCategoryName(category)[language]}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('licence')}
          onClose={closeSheet}
          footer={<Button label={tCommon('done')} flex={1} onPress={closeSheet} />}
        >
          <Field label={t('aircraft')}>
            <Grid gap="sm">
              {AIRCRAFT_TYPES.map(value => (
                <Chip
                  key={value}
                  label={AIRCRAFT_NAMES[value][language]}
                  selected={value === aircraft}
                  onPress={() => chooseCategory(joinCategory(value, level))}
                />
              ))}
            </Grid>
          </Field>
          <Field label={t('level')} hint={t('licenceHint', { count: questionCount })}>
            <SegmentedControl
              options={createOptions(LICENCE_LEVELS, LEVEL_NAMES, language)}
              value={level}
              onChange={value => chooseCategory(joinCategory(aircraft, value))}
            />
          </Field>
        </Sheet>
      )}
    </>
  );
}

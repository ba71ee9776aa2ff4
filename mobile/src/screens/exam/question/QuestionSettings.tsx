import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { Field } from '../../../components/form/Field';
import { IconButton } from '../../../components/IconButton';
import { ListGroup } from '../../../components/ListRow';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/Sheet';
import { SwitchRow } from '../../../components/SwitchRow';
import { questionStrings } from '../../../i18n/questionStrings';
import { useLanguage, useStrings } from '../../../i18n/strings';
import { useQuestionLanguage } from '../../../store/exam/examHooks';
import {
  QUESTION_TEXT_SIZES,
  updateStudyPreferences,
} from '../../../store/exam/studyPreferencesSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

/** The header actions of a screen that shows questions. */
export function QuestionSettings() {
  const t = useStrings(questionStrings);
  const dispatch = useAppDispatch();
  const appLanguage = useLanguage();
  const otherLanguage = useQuestionLanguage() === 'zh' ? 'en' : 'zh';
  const { textSize, advancesWhenCorrect } = useAppSelector(state => state.studyPreferences);
  const [isOpen, setIsOpen] = useState(false);

  function switchLanguage() {
    dispatch(
      updateStudyPreferences({
        questionLanguage: otherLanguage === appLanguage ? null : otherLanguage,
      }),
    );
  }

  return (
    <>
      <IconButton
        icon={Languages}
        label={t(otherLanguage === 'zh' ? 'showChinese' : 'showEnglish')}
        color={otherLanguage === appLanguage ? 'accent' : 'secondary'}
        onPress={switchLanguage}
      />
      <IconButton
        icon={ALargeSmall}
        label={t('settings')}
        color="secondary"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('settings')} onClose={() => setIsOpen(false)}>
          <Field label={t('textSize')}>
            <SegmentedControl
              options={QUESTION_TEXT_SIZES.map(value => ({ value, label: t(`${value}Size`) }))}
              value={textSize}
              onChange={value => dispatch(updateStudyPreferences({ textSize: value }))}
            />
          </Field>
          <ListGroup>
            <SwitchRow
              title={t('advance')}
              subtitle={t('advanceHint')}
              isOn={advancesWhenCorrect}
              onChange={isOn => dispatch(updateStudyPreferences({ advancesWhenCorrect: isOn }))}
            />
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}

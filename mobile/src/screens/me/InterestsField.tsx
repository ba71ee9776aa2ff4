import { type Scenario, SCENARIO_NAMES, SCENARIOS } from '@hoverbook/core/catalog/scenarios';
import { StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { Field } from '../../components/form/Field';
import { Row } from '../../components/Layout';
import { toggleValue } from '../../components/options';
import { meStrings } from '../../i18n/meStrings';
import { useLanguage, useStrings } from '../../i18n/strings';
import { space } from '../../theme/tokens';

interface InterestsFieldProps {
  interests: Scenario[];
  onChange(interests: Scenario[]): void;
}

export function InterestsField({ interests, onChange }: InterestsFieldProps) {
  const t = useStrings(meStrings);
  const language = useLanguage();

  return (
    <Field label={t('interests')}>
      <Row wrap style={styles.chips}>
        {SCENARIOS.map(scenario => (
          <Chip
            key={scenario}
            label={SCENARIO_NAMES[scenario][language]}
            selected={interests.includes(scenario)}
            onPress={() => onChange(toggleValue(interests, scenario))}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ chips: { columnGap: space.sm } });

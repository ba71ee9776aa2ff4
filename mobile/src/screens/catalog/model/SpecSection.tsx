import { MISSING_VALUE_TEXT } from '@hoverbook/core/catalog/comparison';
import type { Model } from '@hoverbook/core/catalog/model';
import {
  formatSpecValue,
  SPEC_DICTIONARY,
  SPEC_GROUP_NAMES,
  SPEC_GROUPS,
  SPEC_KEYS,
  type SpecKey,
  type SpecValue,
} from '@hoverbook/core/catalog/spec-dictionary';
import { getSpecValues } from '@hoverbook/core/catalog/specs';
import { localizeResource } from '@hoverbook/core/common/language';
import { Column, Row } from '../../../components/Layout';
import { ListGroup } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { formatDate } from '../../../i18n/formatDates';
import { modelStrings } from '../../../i18n/modelStrings';
import { useLanguage, useStrings } from '../../../i18n/strings';

/** Buyers look for these on every model, so a missing one shows a dash instead of no row. */
const ALWAYS_LISTED_KEYS: SpecKey[] = [
  'takeoffWeightG',
  'maxFlightTimeMin',
  'maxSpeedMs',
  'obstacleSensing',
];

function SpecRow({ specKey, value }: { specKey: SpecKey; value: SpecValue | undefined }) {
  const language = useLanguage();
  return (
    <Row accessible gap="md" align="flex-start" justify="space-between">
      <Text variant="footnote" color="secondary">
        {SPEC_DICTIONARY[specKey].label[language]}
      </Text>
      <Text variant="footnote" align="right" bold={value !== undefined}>
        {value === undefined ? MISSING_VALUE_TEXT : formatSpecValue(specKey, value, language)}
      </Text>
    </Row>
  );
}

export function SpecSection({ model }: { model: Model }) {
  const t = useStrings(modelStrings);
  const language = useLanguage();
  const values = getSpecValues(model.specs);
  const listedKeys = SPEC_KEYS.filter(key => key in values || ALWAYS_LISTED_KEYS.includes(key));
  const notes = [
    localizeResource(model, language).specNote,
    t('figuresAsOf', { date: formatDate(model.figuresAsOf, language) }),
  ];
  return (
    <Section title={t('specs')}>
      <ListGroup>
        {SPEC_GROUPS.map(group => (
          <Column key={group} gap="sm" padding="lg">
            <Text role="heading" bold>
              {SPEC_GROUP_NAMES[group][language]}
            </Text>
            {listedKeys
              .filter(key => SPEC_DICTIONARY[key].group === group)
              .map(key => (
                <SpecRow key={key} specKey={key} value={values[key]} />
              ))}
          </Column>
        ))}
      </ListGroup>
      <Text variant="caption" color="hint">
        {notes.filter(Boolean).join('\n')}
      </Text>
    </Section>
  );
}

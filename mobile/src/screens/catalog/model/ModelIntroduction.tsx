import type { Model } from '@hoverbook/core/catalog/model';
import { SCENARIO_NAMES } from '@hoverbook/core/catalog/scenarios';
import { localizeResource } from '@hoverbook/core/common/language';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { catalogStrings } from '../../../i18n/catalogStrings';
import { formatReleaseDate } from '../../../i18n/formatModel';
import { modelStrings } from '../../../i18n/modelStrings';
import { useLanguage, useStrings } from '../../../i18n/strings';
import { space } from '../../../theme/tokens';
import { RatingLabel } from '../RatingLabel';

export function ModelIntroduction({ model }: { model: Model }) {
  const t = useStrings(modelStrings);
  const tCatalog = useStrings(catalogStrings);
  const language = useLanguage();
  const { name, description } = localizeResource(model, language);
  return (
    <Column gap="sm">
      <Column gap="xxs">
        <Text variant="title" role="heading">
          {name}
        </Text>
        {description !== '' && <Text color="secondary">{description}</Text>}
      </Column>
      <Row gap="xs" wrap>
        {model.isNew && <Badge label={tCatalog('newBadge')} tone="red" />}
        {model.scenarios.map(scenario => (
          <Badge key={scenario} label={SCENARIO_NAMES[scenario][language]} />
        ))}
      </Row>
      <Row wrap style={styles.facts}>
        <RatingLabel model={model} />
        {model.releaseDate !== null && (
          <Text variant="caption" color="hint">
            {t('released', { date: formatReleaseDate(model.releaseDate, language) })}
          </Text>
        )}
        <Text variant="caption" color="hint">
          {t('recentViews', { count: model.views30d })}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ facts: { columnGap: space.md } });

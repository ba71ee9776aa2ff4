import type { Model } from '@hoverbook/core/catalog/model';
import { localizeResource } from '@hoverbook/core/common/language';
import Check from 'lucide-react-native/icons/check';
import Scale from 'lucide-react-native/icons/scale';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ModelThumbnail } from '../../components/catalog/ModelThumbnail';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { catalogStrings } from '../../i18n/catalogStrings';
import { listSpecHighlights } from '../../i18n/formatModel';
import { useLanguage, useStrings } from '../../i18n/strings';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { createStyles } from '../../theme/ThemeContext';
import { radius, size, space } from '../../theme/tokens';
import { useCompareTray } from './compare/useCompareTray';
import { RatingLabel } from './RatingLabel';
import { RetailPrice } from './RetailPrice';

function CompareToggle({ model, name }: { model: Model; name: string }) {
  const t = useStrings(catalogStrings);
  const styles = useStyles();
  const { modelIds, toggleModel } = useCompareTray();
  const isCompared = modelIds.includes(model.id);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isCompared}
      aria-label={t('compareModel', { name })}
      onPress={() => toggleModel(model)}
      style={styles.toggleTarget}
    >
      <View style={[styles.toggle, isCompared && styles.checkedToggle]}>
        <Icon
          icon={isCompared ? Check : Scale}
          size="sm"
          color={isCompared ? 'onAccent' : 'accent'}
        />
      </View>
    </Touchable>
  );
}

export function ModelCard({ model }: { model: Model }) {
  const t = useStrings(catalogStrings);
  const language = useLanguage();
  const navigation = useAppNavigation();
  const styles = useStyles();
  const { name } = localizeResource(model, language);
  return (
    <View>
      <Card onPress={() => navigation.navigate('Model', { id: model.id })} style={styles.card}>
        <ModelThumbnail model={model} size="row" />
        <Column gap="xxs" flex>
          <Text bold>{name}</Text>
          <Row gap="xs" wrap>
            {listSpecHighlights(model, language).map((highlight, index) => (
              <Text key={index} variant="caption" color="secondary" style={styles.highlight}>
                {highlight}
              </Text>
            ))}
          </Row>
          <Row wrap style={styles.priceLine}>
            <RetailPrice model={model} variant="subheading" />
            <RatingLabel model={model} />
          </Row>
        </Column>
        {model.isNew && (
          <View style={styles.badge}>
            <Badge label={t('newBadge')} tone="red" />
          </View>
        )}
      </Card>
      <CompareToggle model={model} name={name} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.sm },
  highlight: {
    paddingHorizontal: space.xs,
    borderRadius: radius.sm,
    overflow: 'hidden',
    backgroundColor: colors.well,
  },
  priceLine: {
    alignContent: 'center',
    minHeight: size.chip,
    columnGap: space.sm,
    paddingRight: size.chip,
  },
  badge: { position: 'absolute', top: space.xs, left: space.xs },
  toggleTarget: {
    position: 'absolute',
    right: space.xs,
    bottom: space.xs,
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  toggle: { padding: space.sm, borderRadius: radius.pill, backgroundColor: colors.accentTint },
  checkedToggle: { backgroundColor: colors.accent },
}));

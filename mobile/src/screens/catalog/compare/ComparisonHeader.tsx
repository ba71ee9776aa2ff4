import type { Model } from '@hoverbook/core/catalog/model';
import { localizeResource } from '@hoverbook/core/common/language';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { ModelThumbnail } from '../../../components/catalog/ModelThumbnail';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { catalogStrings } from '../../../i18n/catalogStrings';
import { useLanguage, useStrings } from '../../../i18n/strings';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { thumbnailWidth } from '../../../theme/catalogTokens';
import { createStyles } from '../../../theme/ThemeContext';
import { maxFontScale, radius, size, space } from '../../../theme/tokens';

const MAX_NAME_LINES = 3;

interface ComparisonHeaderProps {
  models: Model[];
  onRemove(model: Model): void;
}

/** The column headings. Its padding and gap match the table's rows, so that the columns align. */
export function ComparisonHeader({ models, onRemove }: ComparisonHeaderProps) {
  const t = useStrings(catalogStrings);
  const language = useLanguage();
  const navigation = useAppNavigation();
  const styles = useStyles();
  return (
    <Row gap="xs" align="flex-start" style={styles.header}>
      {models.map(model => {
        const { name } = localizeResource(model, language);
        return (
          <Column key={model.id} align="center" flex>
            <View style={styles.heading}>
              <Touchable
                onPress={() => navigation.navigate('Model', { id: model.id })}
                style={styles.link}
              >
                <ModelThumbnail model={model} />
                <Text
                  variant="caption"
                  align="center"
                  numberOfLines={MAX_NAME_LINES}
                  maxFontSizeMultiplier={maxFontScale.label}
                  bold
                >
                  {name}
                </Text>
              </Touchable>
              <Touchable
                aria-label={t('removeModel', { name })}
                onPress={() => onRemove(model)}
                style={styles.removeTarget}
              >
                <View style={styles.removeIcon}>
                  <Icon icon={X} size="xs" color="onHero" />
                </View>
              </Touchable>
            </View>
          </Column>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    paddingHorizontal: space.sm,
    paddingBottom: space.sm,
    borderBottomWidth: size.border,
    borderColor: colors.border,
  },
  heading: { width: '100%', maxWidth: thumbnailWidth.lg },
  link: { gap: space.xs, paddingTop: space.sm },
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'flex-end',
  },
  removeIcon: { padding: space.xs, borderRadius: radius.pill, backgroundColor: colors.outline },
}));

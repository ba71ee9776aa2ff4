import type { Model } from '@hoverbook/core/catalog/model';
import { localizeResource } from '@hoverbook/core/common/language';
import { StyleSheet } from 'react-native';
import { ModelThumbnail } from '../../components/catalog/ModelThumbnail';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { catalogStrings } from '../../i18n/catalogStrings';
import { useLanguage, useStrings } from '../../i18n/strings';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { catalogSize } from '../../theme/catalogTokens';
import { useTheme } from '../../theme/ThemeContext';
import type { ToneName } from '../../theme/themes';
import { radius, space } from '../../theme/tokens';
import { RatingLabel } from './RatingLabel';
import { RetailPrice } from './RetailPrice';

const MEDAL_TONES: ToneName[] = ['red', 'orange', 'blue'];

function RankMedal({ rank }: { rank: number }) {
  const { tones } = useTheme();
  const tone = MEDAL_TONES[rank - 1];
  return (
    <Column justify="center" style={[styles.medal, tone && { backgroundColor: tones[tone].fill }]}>
      <Text variant="footnote" color="hint" tone={tone} align="center" bold>
        {rank}
      </Text>
    </Column>
  );
}

interface RankedModelRowProps {
  model: Model;
  rank: number;
  viewCount: number;
}

export function RankedModelRow({ model, rank, viewCount }: RankedModelRowProps) {
  const t = useStrings(catalogStrings);
  const navigation = useAppNavigation();
  const { name } = localizeResource(model, useLanguage());
  return (
    <Touchable onPress={() => navigation.navigate('Model', { id: model.id })}>
      <Row gap="md" padding="md">
        <RankMedal rank={rank} />
        <ModelThumbnail model={model} size="md" />
        <Column flex>
          <Text bold>{name}</Text>
          <Row wrap style={styles.statistics}>
            <Text variant="caption" color="hint">
              {t('viewCount', { count: viewCount })}
            </Text>
            <RatingLabel model={model} />
          </Row>
          <RetailPrice model={model} variant="body" />
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  medal: {
    minWidth: catalogSize.rankMedal,
    minHeight: catalogSize.rankMedal,
    borderRadius: radius.sm,
  },
  statistics: { columnGap: space.sm },
});

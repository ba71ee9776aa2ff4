import type { ArticleType, ListedArticle } from '@hoverbook/core/catalog/article';
import { localizeResource } from '@hoverbook/core/common/language';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { Picture } from '../../../components/Picture';
import { Text } from '../../../components/Text';
import { catalogStrings } from '../../../i18n/catalogStrings';
import { formatDate } from '../../../i18n/formatDates';
import { useLanguage, useStrings } from '../../../i18n/strings';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import {
  COVER_PICTURE_RATIO,
  MODEL_PICTURE_RATIO,
  thumbnailWidth,
} from '../../../theme/catalogTokens';
import type { ToneName } from '../../../theme/themes';
import { radius, space } from '../../../theme/tokens';

const TYPE_TONES: Record<ArticleType, ToneName> = {
  review: 'blue',
  news: 'teal',
  comparison: 'purple',
  'hands-on': 'green',
  launch: 'orange',
};

export function ArticleByline({ article }: { article: ListedArticle }) {
  const t = useStrings(catalogStrings);
  return (
    <Row wrap style={styles.byline}>
      <Badge label={t(article.type)} tone={TYPE_TONES[article.type]} />
      <Text variant="caption" color="hint">
        {formatDate(article.publishedAt, useLanguage())}
      </Text>
    </Row>
  );
}

interface ArticleCardProps {
  article: ListedArticle;
  /** Shows the cover at full width, and the summary. */
  isFeatured?: boolean;
}

export function ArticleCard({ article, isFeatured }: ArticleCardProps) {
  const navigation = useAppNavigation();
  const { title, summary } = localizeResource(article, useLanguage());
  const openArticle = () => navigation.navigate('Article', { id: article.id });

  if (isFeatured) {
    return (
      <Card flush onPress={openArticle}>
        <Picture url={article.coverUrl} style={styles.cover} />
        <Column gap="xs" padding="lg">
          <Text variant="subheading">{title}</Text>
          <Text variant="footnote" color="secondary">
            {summary}
          </Text>
          <ArticleByline article={article} />
        </Column>
      </Card>
    );
  }
  return (
    <Card gap="md" onPress={openArticle} style={styles.row}>
      <Column gap="sm" flex>
        <Text bold>{title}</Text>
        <ArticleByline article={article} />
      </Column>
      <Picture url={article.coverUrl} thumbnail style={styles.thumbnail} />
    </Card>
  );
}

const styles = StyleSheet.create({
  byline: { columnGap: space.sm, rowGap: space.xxs },
  cover: { width: '100%', aspectRatio: COVER_PICTURE_RATIO },
  row: { flexDirection: 'row', alignItems: 'center', padding: space.md, paddingLeft: space.lg },
  thumbnail: {
    width: thumbnailWidth.row,
    aspectRatio: MODEL_PICTURE_RATIO,
    borderRadius: radius.md,
  },
});

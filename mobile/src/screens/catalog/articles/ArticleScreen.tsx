import type { Article } from '@hoverbook/core/catalog/article';
import { localizeResource } from '@hoverbook/core/common/language';
import { StyleSheet } from 'react-native';
import { Markdown } from '../../../components/Markdown';
import { Picture } from '../../../components/Picture';
import { QueryView } from '../../../components/QueryView';
import { ScrollContent } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { catalogStrings } from '../../../i18n/catalogStrings';
import { useLanguage, useStrings } from '../../../i18n/strings';
import type { ScreenProps } from '../../../navigation/routes';
import { useGetArticleQuery } from '../../../store/catalog/catalogApi';
import { useModelsByIds } from '../../../store/catalog/useModelsByIds';
import { useOfflineCopy } from '../../../store/useOfflineCopy';
import { COVER_PICTURE_RATIO } from '../../../theme/catalogTokens';
import { radius } from '../../../theme/tokens';
import { ScreenWithTray } from '../compare/ScreenWithTray';
import { ModelCard } from '../ModelCard';
import { ShareButton } from '../ShareButton';
import { ArticleByline } from './ArticleCard';

function ArticleContent({ article }: { article: Article }) {
  const t = useStrings(catalogStrings);
  const { title, bodyMarkdown } = localizeResource(article, useLanguage());
  const linkedModels = useModelsByIds(article.modelIds);
  return (
    <>
      <Text variant="title" role="heading">
        {title}
      </Text>
      <ArticleByline article={article} />
      <Picture url={article.coverUrl} style={styles.cover} />
      <Markdown source={bodyMarkdown} />
      {linkedModels.length > 0 && (
        <Section title={t('linkedModels')}>
          {linkedModels.map(model => (
            <ModelCard key={model.id} model={model} />
          ))}
        </Section>
      )}
    </>
  );
}

export default function ArticleScreen({ route }: ScreenProps<'Article'>) {
  const t = useStrings(catalogStrings);
  const language = useLanguage();
  const query = useOfflineCopy(useGetArticleQuery(route.params.id));
  const article = query.currentData && localizeResource(query.currentData, language);
  return (
    <ScreenWithTray
      title={t(article?.type ?? 'articles')}
      actions={
        article && (
          <ShareButton
            title={article.title}
            summary={article.summary}
            path={`articles/${article.id}`}
          />
        )
      }
    >
      <ScrollContent onRefresh={query.refetch}>
        <QueryView query={query}>{data => <ArticleContent article={data} />}</QueryView>
      </ScrollContent>
    </ScreenWithTray>
  );
}

const styles = StyleSheet.create({
  cover: { width: '100%', aspectRatio: COVER_PICTURE_RATIO, borderRadius: radius.card },
});

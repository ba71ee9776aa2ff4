import type { ArticleInput } from '@hoverbook/core/catalog/article';
import { summarizeArticle } from '@hoverbook/core/editor/record-summaries';
import type { RecordQuery } from '@hoverbook/core/editor/records';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { ArticleEntity } from '../../catalog/article.entity';
import { ArticleService } from '../../catalog/article.service';
import { CATALOG_CONTENT_KINDS, saveArticle } from '../../catalog/save-catalog';
import type { RecordStore } from '../record-store';
import { assertReferencesExist } from './references';

@Injectable()
export class ArticleStore implements RecordStore<ArticleInput> {
  readonly contentKind = CATALOG_CONTENT_KINDS.article;

  constructor(private readonly articles: ArticleService) {}

  async listSummaries({ page, pageSize, q }: RecordQuery) {
    const articlePage = await this.articles.listArticles({ page, pageSize, q });
    return { ...articlePage, items: articlePage.items.map(summarizeArticle) };
  }

  async findInput(manager: EntityManager, articleId: string) {
    const article = await manager.findOneBy(ArticleEntity, { id: articleId });
    if (!article) return null;
    const { id, searchText, publishedAt, ...fields } = article;
    return { ...fields, publishedAt: publishedAt.toISOString() };
  }

  async saveInput(manager: EntityManager, id: string, input: ArticleInput) {
    await assertReferencesExist(manager, 'model', input.modelIds);
    await saveArticle(manager, id, input);
  }

  async deleteRecord(manager: EntityManager, id: string) {
    await manager.delete(ArticleEntity, { id });
  }

  listImageUrls({ coverUrl }: ArticleInput) {
    return [coverUrl];
  }
}

import type { Article, ArticleQuery, ListedArticle } from '@hoverbook/core/catalog/article';
import { createPage, getPageOffset, type Page } from '@hoverbook/core/common/paging';
import { commonRefusals } from '@hoverbook/core/common/refusal';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { runNamedQuery } from '../database/named-query';
import { ArticleEntity } from './article.entity';
import { createArticleListSql } from './catalog-sql';

type ListedArticleRow = Omit<ListedArticle, 'publishedAt'> & { publishedAt: Date };

@Injectable()
export class ArticleService {
  constructor(private readonly dataSource: DataSource) {}

  async getArticle(id: string): Promise<Article> {
    const article = await this.dataSource.manager.findOneBy(ArticleEntity, { id });
    if (!article) throw commonRefusals.notFound();
    return { ...article, publishedAt: article.publishedAt.toISOString() };
  }

  async listArticles(query: ArticleQuery): Promise<Page<ListedArticle>> {
    const { conditionSql, parameters } = createArticleListSql(query);
    const [rows, [{ total }]] = await Promise.all([
      runNamedQuery<ListedArticleRow[]>(
        this.dataSource,
        `SELECT id, type, title, summary, cover_url AS "coverUrl", model_ids AS "modelIds",
           published_at AS "publishedAt", en - 'bodyMarkdown' AS en
         FROM articles WHERE ${conditionSql}
         ORDER BY published_at DESC, id LIMIT :pageSize OFFSET :offset`,
        { ...parameters, pageSize: query.pageSize, offset: getPageOffset(query) },
      ),
      runNamedQuery<[{ total: number }]>(
        this.dataSource,
        `SELECT count(*) AS total FROM articles WHERE ${conditionSql}`,
        parameters,
      ),
    ]);
    const items = rows.map(row => ({ ...row, publishedAt: row.publishedAt.toISOString() }));
    return createPage(query, items, total);
  }
}

import type { Article, ArticleQuery, ListedArticle } from '@hoverbook/core/catalog/article';
import type { Page } from '@hoverbook/core/common/paging';
import { commonRefusals } from '@hoverbook/core/common/refusal';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { runPageQuery } from '../database/page-query';
import { createIsoTimeSql } from '../database/sql-fragments';
import { ArticleEntity } from './article.entity';
import { createArticleListSql } from './catalog-sql';

@Injectable()
export class ArticleService {
  constructor(private readonly dataSource: DataSource) {}

  async getArticle(id: string): Promise<Article> {
    const article = await this.dataSource.manager.findOneBy(ArticleEntity, { id });
    if (!article) throw commonRefusals.notFound();
    return { ...article, publishedAt: article.publishedAt.toISOString() };
  }

  listArticles(query: ArticleQuery): Promise<Page<ListedArticle>> {
    const { conditionSql, parameters } = createArticleListSql(query);
    return runPageQuery(this.dataSource, query, {
      rowsSql: `SELECT id, type, title, summary, cover_url AS "coverUrl", model_ids AS "modelIds",
          ${createIsoTimeSql('published_at')} AS "publishedAt", en - 'bodyMarkdown' AS en
        FROM articles WHERE ${conditionSql} ORDER BY published_at DESC, id`,
      totalSql: `SELECT count(*) FROM articles WHERE ${conditionSql}`,
      parameters,
    });
  }
}

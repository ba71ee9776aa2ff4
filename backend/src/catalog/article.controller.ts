import {
  type Article,
  type ArticleQuery,
  articleQuerySchema,
  articleSchema,
  type ListedArticle,
  listedArticleSchema,
} from '@hoverbook/core/catalog/article';
import { createPageSchema, type Page } from '@hoverbook/core/common/paging';
import { contentIdSchema } from '@hoverbook/core/common/schemas';
import { Controller, Get, Param, Query } from '@nestjs/common';
import { Access, Returns } from '../http/access';
import { ArticleService } from './article.service';

@Controller('articles')
export class ArticleController {
  constructor(private readonly articles: ArticleService) {}

  @Get()
  @Access('public')
  @Returns(200, createPageSchema(listedArticleSchema))
  listArticles(
    @Query({ schema: articleQuerySchema }) query: ArticleQuery,
  ): Promise<Page<ListedArticle>> {
    return this.articles.listArticles(query);
  }

  @Get(':id')
  @Access('public')
  @Returns(200, articleSchema)
  getArticle(@Param('id', { schema: contentIdSchema }) id: string): Promise<Article> {
    return this.articles.getArticle(id);
  }
}

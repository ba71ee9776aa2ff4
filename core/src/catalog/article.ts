import * as z from 'zod';
import { pageQuerySchema } from '../common/paging';
import {
  contentIdSchema,
  createOptionalTextSchema,
  createTextSchema,
  createUniqueListSchema,
  dateTimeSchema,
} from '../common/schemas';
import { mediaUrlSchema } from './input-fields';
import { modelFiltersSchema } from './model-query';

export const ARTICLE_TYPES = ['review', 'news', 'comparison', 'hands-on', 'launch'] as const;
export type ArticleType = (typeof ARTICLE_TYPES)[number];

const ARTICLE_TITLE_MAX_LENGTH = 120;
export const ARTICLE_SUMMARY_MAX_LENGTH = 300;
export const ARTICLE_BODY_MAX_LENGTH = 30_000;
export const MAX_ARTICLE_MODELS = 12;

export const articleInputSchema = z.object({
  type: z.enum(ARTICLE_TYPES),
  title: createTextSchema(1, ARTICLE_TITLE_MAX_LENGTH),
  summary: createOptionalTextSchema(ARTICLE_SUMMARY_MAX_LENGTH),
  bodyMarkdown: createTextSchema(1, ARTICLE_BODY_MAX_LENGTH),
  coverUrl: mediaUrlSchema,
  modelIds: createUniqueListSchema(contentIdSchema, MAX_ARTICLE_MODELS).default([]),
  publishedAt: dateTimeSchema,
  en: z
    .object({
      title: createOptionalTextSchema(ARTICLE_TITLE_MAX_LENGTH),
      summary: createOptionalTextSchema(ARTICLE_SUMMARY_MAX_LENGTH),
      bodyMarkdown: createOptionalTextSchema(ARTICLE_BODY_MAX_LENGTH),
    })
    .prefault({}),
});
export type ArticleInput = z.output<typeof articleInputSchema>;

/** An article in a list, without its body. */
export const listedArticleSchema = z.object({
  id: z.string(),
  type: z.enum(ARTICLE_TYPES),
  title: z.string(),
  summary: z.string(),
  coverUrl: z.string(),
  modelIds: z.array(z.string()),
  publishedAt: z.string(),
  en: z.object({ title: z.string(), summary: z.string() }),
});
export type ListedArticle = z.infer<typeof listedArticleSchema>;

export const articleSchema = listedArticleSchema.extend({
  bodyMarkdown: z.string(),
  en: listedArticleSchema.shape.en.extend({ bodyMarkdown: z.string() }),
});
export type Article = z.infer<typeof articleSchema>;

/** `q` matches an article's own text or a linked model. The other filters need a linked model. */
export const articleQuerySchema = pageQuerySchema.extend({
  ...modelFiltersSchema.shape,
  type: z.enum(ARTICLE_TYPES).optional(),
  modelId: contentIdSchema.optional(),
});
export type ArticleQuery = z.output<typeof articleQuerySchema>;

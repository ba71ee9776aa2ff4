import type { Article, ArticleQuery, ListedArticle } from '@hoverbook/core/catalog/article';
import type { Brand } from '@hoverbook/core/catalog/brand';
import type { Model } from '@hoverbook/core/catalog/model';
import type { ModelQuery } from '@hoverbook/core/catalog/model-query';
import type { Page } from '@hoverbook/core/common/paging';
import { convertInvalidIdError } from '../../services/apiError';
import { api, PAGE_NUMBER_OPTIONS } from '../api';

/** The API's limit. Importing it from core's paging module would load zod at start-up. */
export const MAX_PAGE_SIZE = 100;

type ModelListParams = Partial<Omit<ModelQuery, 'page' | 'ids'>>;
type ArticleListParams = Partial<Omit<ArticleQuery, 'page'>>;

export const getModelUrl = (id: string) => `/models/${encodeURIComponent(id)}`;

export const catalogApi = api
  .enhanceEndpoints({ addTagTypes: ['Brand', 'Model', 'Article'] })
  .injectEndpoints({
    endpoints: build => ({
      listBrands: build.query<Brand[], void>({
        async queryFn(_argument, _queryApi, _options, sendRequest) {
          const brands: Brand[] = [];
          let page: number | undefined = PAGE_NUMBER_OPTIONS.initialPageParam;
          while (page !== undefined) {
            const params = { page, pageSize: MAX_PAGE_SIZE };
            const { data, error } = await sendRequest({ url: '/brands', params });
            if (error) return { error };
            const brandPage = data as Page<Brand>;
            brands.push(...brandPage.items);
            page = PAGE_NUMBER_OPTIONS.getNextPageParam(brandPage);
          }
          return { data: brands };
        },
        providesTags: ['Brand'],
      }),
      listModels: build.infiniteQuery<Page<Model>, ModelListParams, number>({
        infiniteQueryOptions: PAGE_NUMBER_OPTIONS,
        query: ({ queryArg, pageParam }) => ({
          url: '/models',
          params: { ...queryArg, page: pageParam },
        }),
        providesTags: ['Model'],
      }),
      /** In the order of `ids`, without the models that no longer exist. */
      listModelsByIds: build.query<Model[], readonly string[]>({
        query: ids => ({ url: '/models', params: { ids: ids.join(','), pageSize: MAX_PAGE_SIZE } }),
        transformResponse: ({ items }: Page<Model>, _meta, ids) =>
          ids.flatMap(id => items.filter(model => model.id === id)),
        providesTags: ['Model'],
      }),
      getModel: build.query<Model, string>({
        query: id => ({ url: getModelUrl(id) }),
        transformErrorResponse: convertInvalidIdError,
        providesTags: ['Model'],
      }),
      listArticles: build.infiniteQuery<Page<ListedArticle>, ArticleListParams, number>({
        infiniteQueryOptions: PAGE_NUMBER_OPTIONS,
        query: ({ queryArg, pageParam }) => ({
          url: '/articles',
          params: { ...queryArg, page: pageParam },
        }),
        providesTags: ['Article'],
      }),
      getArticle: build.query<Article, string>({
        query: id => ({ url: `/articles/${encodeURIComponent(id)}` }),
        transformErrorResponse: convertInvalidIdError,
        providesTags: ['Article'],
      }),
    }),
  });

export const {
  useListBrandsQuery,
  useListModelsInfiniteQuery,
  useListModelsByIdsQuery,
  useGetModelQuery,
  useListArticlesInfiniteQuery,
  useGetArticleQuery,
} = catalogApi;

import type {
  OwnModelData,
  PurchasePrice,
  PurchasePriceInput,
} from '@hoverbook/core/catalog/member-data';
import type { Model, ViewCounts } from '@hoverbook/core/catalog/model';
import type { Review, ReviewInput, ReviewWithModel } from '@hoverbook/core/catalog/review';
import type { Page } from '@hoverbook/core/common/paging';
import { PAGE_NUMBER_OPTIONS } from '../api';
import { AUTHOR_TAGS } from '../circle/postApi';
import { catalogApi, getModelUrl, MAX_PAGE_SIZE } from './catalogApi';

/** What people do with models: views, favourites, reviews and price reports. */
const activityApi = catalogApi
  .enhanceEndpoints({ addTagTypes: ['Favourite', 'Review', 'PurchasePrice', ...AUTHOR_TAGS] })
  .injectEndpoints({
    endpoints: build => ({
      recordModelView: build.mutation<ViewCounts, string>({
        query: modelId => ({ method: 'POST', url: `${getModelUrl(modelId)}/views`, data: {} }),
      }),
      getOwnModelData: build.query<OwnModelData, string>({
        query: modelId => ({ url: `${getModelUrl(modelId)}/mine` }),
        providesTags: ['Favourite', 'Review', 'PurchasePrice'],
      }),

      listFavourites: build.infiniteQuery<Page<Model>, void, number>({
        infiniteQueryOptions: PAGE_NUMBER_OPTIONS,
        query: ({ pageParam }) => ({
          url: '/favourites',
          params: { page: pageParam, pageSize: MAX_PAGE_SIZE },
        }),
        providesTags: ['Favourite', 'Model'],
      }),
      setFavourite: build.mutation<void, { modelId: string; isFavourite: boolean }>({
        query: ({ modelId, isFavourite }) =>
          isFavourite
            ? { method: 'POST', url: '/favourites', data: { modelId } }
            : { method: 'DELETE', url: `/favourites/${modelId}` },
        onQueryStarted({ modelId, isFavourite }, { dispatch, queryFulfilled }): void {
          const patch = dispatch(
            activityApi.util.updateQueryData('getOwnModelData', modelId, data => ({
              ...data,
              isFavourite,
            })),
          );
          queryFulfilled.catch(patch.undo);
        },
        invalidatesTags: ['Favourite'],
      }),

      listReviews: build.infiniteQuery<Page<Review>, string, number>({
        infiniteQueryOptions: PAGE_NUMBER_OPTIONS,
        query: ({ queryArg, pageParam }) => ({
          url: '/reviews',
          params: { modelId: queryArg, page: pageParam },
        }),
        providesTags: ['Review', ...AUTHOR_TAGS],
      }),
      listOwnReviews: build.infiniteQuery<Page<ReviewWithModel>, void, number>({
        infiniteQueryOptions: PAGE_NUMBER_OPTIONS,
        query: ({ pageParam }) => ({ url: '/me/reviews', params: { page: pageParam } }),
        providesTags: ['Review'],
      }),
      saveReview: build.mutation<Review, ReviewInput>({
        query: data => ({ method: 'POST', url: '/reviews', data }),
        invalidatesTags: ['Review', 'Model'],
      }),
      deleteReview: build.mutation<void, string>({
        query: id => ({ method: 'DELETE', url: `/reviews/${id}` }),
        invalidatesTags: ['Review', 'Model'],
      }),

      savePurchasePrice: build.mutation<PurchasePrice, PurchasePriceInput>({
        query: data => ({ method: 'POST', url: '/purchase-prices', data }),
        invalidatesTags: ['PurchasePrice', 'Model'],
      }),
      deletePurchasePrice: build.mutation<void, string>({
        query: id => ({ method: 'DELETE', url: `/purchase-prices/${id}` }),
        invalidatesTags: ['PurchasePrice', 'Model'],
      }),
    }),
  });

export const {
  useRecordModelViewMutation,
  useGetOwnModelDataQuery,
  useListFavouritesInfiniteQuery,
  useSetFavouriteMutation,
  useListReviewsInfiniteQuery,
  useListOwnReviewsInfiniteQuery,
  useSaveReviewMutation,
  useDeleteReviewMutation,
  useSavePurchasePriceMutation,
  useDeletePurchasePriceMutation,
} = activityApi;

import type { Page } from '@hoverbook/core/common/paging';
import type { Place } from '@hoverbook/core/places/place';
import type { PlaceFilters } from '@hoverbook/core/places/place-query';
import { convertInvalidIdError } from '../../services/apiError';
import { api, PAGE_NUMBER_OPTIONS } from '../api';

const placesApi = api.enhanceEndpoints({ addTagTypes: ['Place'] }).injectEndpoints({
  endpoints: build => ({
    listPlaces: build.infiniteQuery<Page<Place>, PlaceFilters & { pageSize?: number }, number>({
      infiniteQueryOptions: PAGE_NUMBER_OPTIONS,
      query: ({ queryArg, pageParam }) => ({
        url: '/places',
        params: { ...queryArg, page: pageParam },
      }),
      providesTags: ['Place'],
    }),
    getPlace: build.query<Place, string>({
      query: id => ({ url: `/places/${encodeURIComponent(id)}` }),
      transformErrorResponse: convertInvalidIdError,
      providesTags: ['Place'],
    }),
  }),
});

export const { useListPlacesInfiniteQuery, useGetPlaceQuery } = placesApi;

import type { Coordinate } from '@hoverbook/core/geo/coordinate';
import {
  CELL_HEADER,
  type NearbyPage,
  type PilotProfile,
  type RadiusKm,
} from '@hoverbook/core/nearby/pilot';
import { convertInvalidIdError } from '../../services/apiError';
import { api, PAGE_NUMBER_OPTIONS } from '../api';
import { BLOCKS_TAG } from './blockApi';

// Larger than the default, because each page counts toward the daily quota.
const PAGE_SIZE = 50;

/** `city` is a city's code or `AUTO_CITY`. */
type PilotSearch = { cell: string; radius: RadiusKm } | { cell?: undefined; city: string };

export const pilotApi = api.enhanceEndpoints({ addTagTypes: [BLOCKS_TAG] }).injectEndpoints({
  endpoints: build => ({
    listNearbyPilots: build.infiniteQuery<NearbyPage, PilotSearch, number>({
      infiniteQueryOptions: PAGE_NUMBER_OPTIONS,
      query: ({ queryArg: { cell, ...params }, pageParam: page }) => ({
        url: '/nearby',
        params: { ...params, page, pageSize: PAGE_SIZE },
        headers: { [CELL_HEADER]: cell },
      }),
      providesTags: [BLOCKS_TAG],
    }),
    getPilot: build.query<PilotProfile, string>({
      query: id => ({ url: `/pilots/${encodeURIComponent(id)}` }),
      transformErrorResponse: convertInvalidIdError,
      providesTags: [BLOCKS_TAG],
    }),
    saveLocation: build.mutation<void, Coordinate>({
      query: data => ({ method: 'PUT', url: '/location', data }),
    }),
  }),
});

export const { useListNearbyPilotsInfiniteQuery, useGetPilotQuery } = pilotApi;

import type { SearchHistory } from '@hoverbook/core/catalog/member-data';
import { SEARCH_MAX_LENGTH } from '@hoverbook/core/catalog/search';
import { trimSearchHistory } from '@hoverbook/core/catalog/search-history';
import { countCharacters } from '@hoverbook/core/common/characters';
import { createTokenConfig, getResponseData } from '../../services/httpClient';
import { getOwnerKey, VISITOR_ID } from '../../services/storageKeys';
import type { AppThunk } from '../createAppStore';
import { saveValues } from '../saveValues';
import { selectOwnerId, selectUser } from '../sessionSlice';

/** Both lists are newest first. A visitor's queries are never uploaded. */
interface StoredHistory {
  uploadedQueries: string[];
  localQueries: string[];
}

const EMPTY_HISTORY: StoredHistory = { uploadedQueries: [], localQueries: [] };

const getHistoryKey = (ownerId: string) => getOwnerKey(ownerId, 'searchHistory');

function readStoredHistory(key: string): AppThunk<Promise<StoredHistory>> {
  return async (_dispatch, _getState, { storage }) =>
    (await storage.readValue<StoredHistory>(key)) ?? EMPTY_HISTORY;
}

/** Resolves to the queries on this device, newest first. */
export function readSearchHistory(): AppThunk<Promise<string[]>> {
  return async (dispatch, getState) => {
    const history = await dispatch(readStoredHistory(getHistoryKey(selectOwnerId(getState()))));
    return trimSearchHistory([...history.localQueries, ...history.uploadedQueries]);
  };
}

/** Ignores `text` that the server would refuse. */
export function addSearchQuery(text: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const query = text.trim();
    if (query === '' || countCharacters(query) > SEARCH_MAX_LENGTH) return;
    const key = getHistoryKey(selectOwnerId(getState()));
    const history = await dispatch(readStoredHistory(key));
    const localQueries = trimSearchHistory([query, ...history.localQueries]);
    await dispatch(saveValues({ [key]: { ...history, localQueries } }));
  };
}

/** Uploads a member's new queries and stores the server's list. After a failure they stay queued. */
export function syncSearchHistory(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { http }) => {
    const { user, token } = getState().session;
    if (!user) return;
    const key = getHistoryKey(user.id);
    // The explicit token keeps these requests with this member if another signs in meanwhile.
    const config = createTokenConfig(token);
    const { localQueries: sentQueries } = await dispatch(readStoredHistory(key));

    async function exchangeQueries(): Promise<string[]> {
      for (const query of [...sentQueries].reverse()) {
        await http.post('/search-history', { query }, config);
      }
      return (await http.get<SearchHistory>('/search-history', config)).data.queries;
    }

    const uploadedQueries = await exchangeQueries().catch(() => null);
    if (!uploadedQueries) return;
    const latestHistory = await dispatch(readStoredHistory(key));
    const localQueries = latestHistory.localQueries.filter(query => !sentQueries.includes(query));
    await dispatch(saveValues({ [key]: { uploadedQueries, localQueries } }));
  };
}

/**
 * Clears the history on this device and, for a member, on the server. If the server cannot be
 * reached, it rejects with an `ApiError` and clears nothing.
 */
export function clearSearchHistory(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { http, storage }) => {
    const keys = [selectOwnerId(getState()), VISITOR_ID].map(getHistoryKey);
    if (selectUser(getState())) {
      await getResponseData(http.delete('/search-history'));
    }
    await storage.removeKeys(keys);
  };
}

import type { Post } from '@hoverbook/core/community/post';
import type { AppThunk } from '../createAppStore';
import { postApi, type PostListName } from './postApi';

const LIST_NAMES: PostListName[] = ['latest', 'hot', 'own'];

/**
 * Applies `patchCache` now and again after the running requests, whose responses would overwrite it.
 * Lists are patched rather than refetched, because a refetch reorders the hot feed under the reader.
 */
function applyCachePatch(patchCache: AppThunk): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(patchCache);
    await Promise.all(dispatch(postApi.util.getRunningQueriesThunk()));
    dispatch(patchCache);
  };
}

export function updateListedPost(id: string, changes: Partial<Post>): AppThunk {
  return dispatch => {
    for (const listName of LIST_NAMES) {
      dispatch(
        postApi.util.updateQueryData('listPosts', listName, ({ pages }) => {
          const post = pages.flatMap(page => page.items).find(item => item.id === id);
          if (post) Object.assign(post, changes);
        }),
      );
    }
  };
}

export function updateCachedPost(id: string, changes: Partial<Post>): AppThunk<Promise<void>> {
  return applyCachePatch(dispatch => {
    dispatch(postApi.util.updateQueryData('getPost', id, post => Object.assign(post, changes)));
    dispatch(updateListedPost(id, changes));
  });
}

export function removeCachedPost(id: string, listNames = LIST_NAMES): AppThunk<Promise<void>> {
  return applyCachePatch(dispatch => {
    for (const listName of listNames) {
      dispatch(
        postApi.util.updateQueryData('listPosts', listName, ({ pages }) => {
          for (const page of pages) page.items = page.items.filter(item => item.id !== id);
        }),
      );
    }
  });
}

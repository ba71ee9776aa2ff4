import type { AppThunk } from '../createAppStore';
import { removeCachedPost, updateCachedPost } from './postCache';
import { reportApi } from './reportApi';

/** Takes a reported post out of the loaded feeds. Its author's own list keeps it. */
export function hideCachedPost(id: string): AppThunk {
  return dispatch => {
    void dispatch(removeCachedPost(id, ['latest', 'hot']));
    void dispatch(updateCachedPost(id, { status: 'reported' }));
    dispatch(reportApi.util.invalidateTags(['ReportedPosts', { type: 'Post', id }]));
  };
}

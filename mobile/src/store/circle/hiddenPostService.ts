import type { BackgroundService } from '../backgroundServices';
import { selectLastRealtimeEvent } from '../realtimeSlice';
import { observeStore } from '../subscriptions';
import { removeCachedPost, updateCachedPost } from './postCache';
import { reportApi } from './reportApi';

/** Takes a post out of the loaded feeds when the server sends `post.hidden`. */
export const startHiddenPostService: BackgroundService = store =>
  observeStore(store, selectLastRealtimeEvent, event => {
    if (event?.event !== 'post.hidden') return;
    const { id } = event.data;
    void store.dispatch(removeCachedPost(id, ['latest', 'hot']));
    void store.dispatch(updateCachedPost(id, { status: 'reported' }));
    store.dispatch(reportApi.util.invalidateTags(['ReportedPosts', { type: 'Post', id }]));
  });

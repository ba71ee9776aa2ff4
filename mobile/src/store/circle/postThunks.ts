import { hasSameContent, type PostContent } from '@hoverbook/core/community/post';
import type { AppThunk } from '../createAppStore';
import { likeRequested, likeSettled, postPublished, selectPendingLike } from './circleSlice';
import { postApi } from './postApi';
import { removeCachedPost, updateCachedPost } from './postCache';

const { endpoints } = postApi;

export function updatePost(id: string, content: PostContent): AppThunk<Promise<void>> {
  return async dispatch => {
    const post = await dispatch(endpoints.updatePost.initiate({ id, ...content })).unwrap();
    void dispatch(updateCachedPost(id, post));
  };
}

export function publishPost(content: PostContent, idempotencyKey: string): AppThunk<Promise<void>> {
  return async dispatch => {
    const request = { ...content, idempotencyKey };
    const post = await dispatch(endpoints.createPost.initiate(request)).unwrap();
    // After a lost response, a retry returns the first post even if the draft was edited since.
    if (!hasSameContent(post, content)) await dispatch(updatePost(post.id, content));
    dispatch(postPublished(post.id));
  };
}

export function deletePost(id: string): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(endpoints.deletePost.initiate(id)).unwrap();
    void dispatch(removeCachedPost(id));
  };
}

/** Sends one request at a time, so that quick taps cannot reach the server out of order. */
function sendPendingLike(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const isLiked = selectPendingLike(getState(), id);
    if (isLiked === undefined) return;
    const request = endpoints.setLike.initiate({ id, isLiked }, { track: false });
    void dispatch(updateCachedPost(id, await dispatch(request).unwrap()));
    if (selectPendingLike(getState(), id) !== isLiked) await dispatch(sendPendingLike(id));
  };
}

/** The change shows at once, and is undone if the request fails. */
export function setLike(id: string, isLiked: boolean): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const isSending = selectPendingLike(getState(), id) !== undefined;
    dispatch(likeRequested({ id, isLiked }));
    if (isSending) return;
    try {
      await dispatch(sendPendingLike(id));
    } finally {
      dispatch(likeSettled(id));
    }
  };
}

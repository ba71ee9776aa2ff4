import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from '../sessionSlice';

interface CircleState {
  /** The member's latest choice for each post whose like is still being sent, by post id. */
  pendingLikes: Record<string, boolean>;
  lastPublishedPostId: string | null;
}

const initialState: CircleState = { pendingLikes: {}, lastPublishedPostId: null };

export const circleSlice = createSlice({
  name: 'circle',
  initialState,
  reducers: {
    likeRequested(state, action: PayloadAction<{ id: string; isLiked: boolean }>) {
      state.pendingLikes[action.payload.id] = action.payload.isLiked;
    },
    likeSettled(state, action: PayloadAction<string>) {
      delete state.pendingLikes[action.payload];
    },
    postPublished(state, action: PayloadAction<string>) {
      state.lastPublishedPostId = action.payload;
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
  selectors: {
    selectPendingLike: (state, postId: string) => state.pendingLikes[postId],
    selectLastPublishedPostId: state => state.lastPublishedPostId,
  },
});

export const { likeRequested, likeSettled, postPublished } = circleSlice.actions;
export const { selectPendingLike, selectLastPublishedPostId } = circleSlice.selectors;

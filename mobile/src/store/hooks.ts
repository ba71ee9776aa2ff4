import { useDispatch, useSelector, useStore } from 'react-redux';
import type { AppDispatch, AppStore } from './createAppStore';
import { selectIsOnline } from './environmentSlice';
import type { RootState } from './rootReducer';
import { selectUser } from './sessionSlice';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

/** The signed-in member, or null for a visitor. */
export const useUser = () => useAppSelector(selectUser);
export const useIsOnline = () => useAppSelector(selectIsOnline);

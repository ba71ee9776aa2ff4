import { useIsFocused } from '@react-navigation/native';
import { useAppSelector } from './hooks';
import type { RootState } from './rootReducer';

/** Updates only while the screen is focused, so a covered screen costs the top one no render. */
export function useFocusedSelector<Value>(selectValue: (state: RootState) => Value): Value {
  const isFocused = useIsFocused();
  return useAppSelector(selectValue, (previous, next) => !isFocused || previous === next);
}

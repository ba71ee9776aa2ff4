import type { Unsubscribe } from '../device/Device';
import type { AppStore } from './createAppStore';
import type { RootState } from './rootReducer';

/** Calls `listener` each time the selected value changes. */
export function observeStore<Value>(
  store: AppStore,
  selectValue: (state: RootState) => Value,
  listener: (value: Value, previousValue: Value) => void,
): Unsubscribe {
  let currentValue = selectValue(store.getState());
  return store.subscribe(() => {
    const previousValue = currentValue;
    currentValue = selectValue(store.getState());
    if (currentValue !== previousValue) listener(currentValue, previousValue);
  });
}

export function combineSubscriptions(...subscriptions: Unsubscribe[]): Unsubscribe {
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}

import type { RealtimeEvent } from '@hoverbook/core/common/realtime';
import { useEffect, useEffectEvent } from 'react';
import { useAppStore } from './hooks';
import { selectLastRealtimeEvent } from './realtimeSlice';
import { observeStore } from './subscriptions';

/** Calls `listener` for each `eventName` that the server sends while the component is mounted. */
export function useRealtimeEvent(
  eventName: RealtimeEvent['event'],
  listener: (data: RealtimeEvent['data']) => void,
): void {
  const store = useAppStore();
  const handleEvent = useEffectEvent((event: RealtimeEvent | null) => {
    if (event?.event === eventName) listener(event.data);
  });
  useEffect(
    () => observeStore(store, selectLastRealtimeEvent, event => handleEvent(event)),
    [store],
  );
}

import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * Layout events are asynchronous, and FlashList throws on one for a row that has since been removed.
 * This cell passes each event to its current handler, and drops it after unmounting.
 */
export function ListCell({ index, onLayout, ...viewProps }: ViewProps & { index: number }) {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...viewProps} onLayout={event => onLayoutRef.current?.(event)} />;
}

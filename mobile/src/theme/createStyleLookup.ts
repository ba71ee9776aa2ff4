import { weakMapMemoize } from '@reduxjs/toolkit';
import { StyleSheet, type TextStyle } from 'react-native';

/** Returns the same style object for the same value, so that a render has no style to diff. */
export function createStyleLookup<Value, Style extends TextStyle>(
  defineStyle: (value: Value) => Style,
): (value: Value) => Style {
  return weakMapMemoize((value: Value) => StyleSheet.create({ style: defineStyle(value) }).style);
}

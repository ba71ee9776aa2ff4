import type { ComponentType } from 'react';

export interface RouteDefinition {
  /** The screen's link, after `hoverbook://`. */
  path: string;
  /** Screens are evaluated when first opened, which keeps them out of the app's start-up time. */
  load(): Promise<{ default: ComponentType<never> }>;
  /** Converts link parameters that are not strings. */
  parse?: Record<string, (value: string) => unknown>;
  /** Prompts wait until the user has left this screen. */
  defersPrompts?: boolean;
}

export type RouteTable<ParamList> = Record<keyof ParamList, RouteDefinition>;

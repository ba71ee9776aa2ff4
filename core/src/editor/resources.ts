/** What editors maintain. Each name is also the resource's path in the API. */
export const RESOURCES = [
  'questions',
  'key-points',
  'guides',
  'predicted-papers',
  'paper-rules',
  'models',
  'brands',
  'articles',
  'places',
] as const;
export type Resource = (typeof RESOURCES)[number];

/** Every licence category always has exactly one paper rule for each format. */
export function isCreatable(resource: Resource): boolean {
  return resource !== 'paper-rules';
}

export function sortByOrder<Item extends { order: number }>(items: readonly Item[]): Item[] {
  return [...items].sort((left, right) => left.order - right.order);
}

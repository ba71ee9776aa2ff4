/** The `order` that places a new item after all of `items`. */
export function getNextOrder(items: readonly { order: number }[]): number {
  return Math.max(0, ...items.map(item => item.order)) + 1;
}

/** The number of pictures in each row, for 1 to 9 pictures. Every row is full. */
const ROW_LENGTHS = [[1], [2], [3], [2, 2], [2, 3], [3, 3], [1, 3, 3], [2, 3, 3], [3, 3, 3]];

export function splitIntoRows(urls: string[]): string[][] {
  const remainingUrls = [...urls];
  return (ROW_LENGTHS[urls.length - 1] ?? []).map(length => remainingUrls.splice(0, length));
}

const FEN_PER_YUAN = 100;

export function convertToFen(yuan: number): number {
  return Math.round(yuan * FEN_PER_YUAN);
}

export function convertToYuan(fen: number): number {
  return fen / FEN_PER_YUAN;
}

/** `¥4,788` or `¥1,436.40`. */
export function formatYuan(yuan: number): string {
  const decimal = Number.isInteger(yuan) ? String(yuan) : yuan.toFixed(2);
  return `¥${decimal.replace(/\B(?=(\d{3})+(?!\d))/g, ',')}`;
}

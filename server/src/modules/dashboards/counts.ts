export function sumCounts(items: { count: number }[]): number {
  return items.reduce((total, { count }) => total + count, 0);
}

/** The wait after so many failures in a row: it doubles from `firstMs`. */
export const backoffMs = (
  failures: number,
  {firstMs, maxMs}: {firstMs: number; maxMs: number},
) => Math.min(maxMs, firstMs * 2 ** (failures - 1));

/** The wait after so many failures in a row: it doubles from `firstMs`. */
export const backoffMs = (
  failures: number,
  {firstMs, mostMs}: {firstMs: number; mostMs: number},
) => Math.min(mostMs, firstMs * 2 ** (failures - 1));

/** How many items of a sorted list come first, while `leads` is true. */
export function countLeading(
  length: number,
  leads: (index: number) => boolean,
) {
  let low = 0;
  let high = length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (leads(middle)) low = middle + 1;
    else high = middle;
  }
  return low;
}

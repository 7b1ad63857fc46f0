/** Each download waits until the test ends it through `downloads`. */
export function createFakeTiles() {
  const held = new Set();
  const downloads = [];
  return {
    held,
    downloads,
    download: (id, boxes, {onProgress, signal}) =>
      new Promise((resolve, reject) => {
        held.add(id);
        signal.addEventListener('abort', () => reject(new Error('Stopped')));
        downloads.push({
          boxes,
          onProgress,
          signal,
          finish: resolve,
          fail: reject,
        });
      }),
    remove: async id => void held.delete(id),
    list: async () => [...held],
  };
}

/** Runs tasks one at a time, in order. One that fails holds up none. */
export function createTurns() {
  let queue: Promise<unknown> = Promise.resolve();
  return <T>(task: () => Promise<T> | T) => {
    const turn = queue.then(task);
    queue = turn.catch(() => {});
    return turn;
  };
}

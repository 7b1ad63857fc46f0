export class TimeoutError extends Error {
  constructor() {
    super('No answer came in time.');
  }
}

export function withTimeout<T>(work: Promise<T>, ms: number) {
  return new Promise<T>((resolve, reject) => {
    const timer = setTimeout(() => reject(new TimeoutError()), ms);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

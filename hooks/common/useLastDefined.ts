import {useState} from 'react';

/** Keeps a screen's content in place while the screen slides away. */
export function useLastDefined<T>(value: T | undefined) {
  const [last, setLast] = useState(value);
  if (value !== undefined && value !== last) setLast(value);
  return value ?? last;
}

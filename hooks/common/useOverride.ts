import {useState} from 'react';

/** A given value that can be replaced, until another one is given. */
export function useOverride<T>(given: T) {
  const [override, setOverride] = useState<{of: T; value: T}>();
  return [
    override?.of === given ? override.value : given,
    (value: T) => setOverride({of: given, value}),
  ] as const;
}

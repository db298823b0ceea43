import { useState } from 'react';

/** The first value that a query gave, whatever it gives later. */
export function useFirstValue<T>(value: T | null | undefined): T | undefined {
  const [first, setFirst] = useState<T>();
  if (value && !first) setFirst(value);
  return first;
}

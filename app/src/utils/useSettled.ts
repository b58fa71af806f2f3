import { useEffect, useState } from 'react';

/** The value once it has stopped changing, for requests that follow typing. */
export function useSettled<T>(value: T, delayMs: number = 200): T {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return settled;
}

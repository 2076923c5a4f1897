import { useEffect, useState } from 'react';

/** The value once it has stopped changing for a while. Values are compared as JSON. */
export function useSettled<T>(value: T, delayMs: number): T {
  const json = JSON.stringify(value);
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(JSON.parse(json)), delayMs);
    return () => clearTimeout(timer);
  }, [json, delayMs]);
  return settled;
}

import { useState } from 'react';

/** Ids in the order that they were picked. */
export function useSelection() {
  const [ids, setIds] = useState<string[]>([]);
  return {
    ids,
    toggle: (id: string) => setIds((now) => (now.includes(id) ? now.filter((other) => other !== id) : [...now, id])),
    clear: () => setIds([]),
  };
}

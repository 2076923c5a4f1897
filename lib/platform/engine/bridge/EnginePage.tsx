'use dom';

import type { DOMProps } from 'expo/dom';
import { useEffect, useState } from 'react';
import { hostWorkers } from './pageSide';
import type { Bridge } from './wire';

export default function EnginePage({ hello, pull, push }: Bridge & { dom?: DOMProps }) {
  // Props are sent again on every render of the app; the first ones go on working.
  const [bridge] = useState({ hello, pull, push });
  useEffect(() => void hostWorkers(bridge), [bridge]);
  return null;
}

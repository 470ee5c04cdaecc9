import { useState } from 'react';

const FIRST_LENGTH = 20;

/** How many entries to read, and the way to ask for more. Doubling keeps a long scroll's cost linear. */
export function useListLength(): [number, (shown: number) => void] {
  const [length, setLength] = useState(FIRST_LENGTH);
  return [length, (shown) => setLength((before) => Math.max(before, 2 * shown))];
}

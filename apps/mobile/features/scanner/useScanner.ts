import { useEffect, useRef, useState } from 'react';
import type { Destination } from '@/features/scanned';
import { createScanner, type Scanner } from './scanner';

/** Each card goes to the destination that held when its photo was taken. */
export function useScanner(destination: Destination): Scanner {
  const latest = useRef(destination);
  useEffect(() => {
    latest.current = destination;
  });
  const [scanner] = useState(() => createScanner(() => latest.current));
  return scanner;
}

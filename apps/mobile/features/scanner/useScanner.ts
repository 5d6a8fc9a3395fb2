import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useScanned, type Destination, type Scanned } from '@/features/scanned';
import { createScanner, shownKeyOf, type Scanner } from './scanner';

/** Each card goes to the destination that held when its photo was taken. */
export function useScanner(destination: Destination): Scanner {
  const latest = useRef(destination);
  useEffect(() => {
    latest.current = destination;
  });
  const [scanner] = useState(() => createScanner(() => latest.current));
  return scanner;
}

/** The record on the result card. */
export function useShown(scanner: Scanner): Scanned | undefined {
  const record = useScanned(useStore(scanner, shownKeyOf));
  return record?.removed ? undefined : record;
}

import { getServerInfo } from '@tcscan/contracts/system';
import type { ReactElement } from 'react';
import { useRead } from '../lib/api';

export function DiskWarning(): ReactElement | null {
  if (!useRead(getServerInfo).data?.diskFull) return null;
  return (
    <p role="alert" className="border-b border-rule bg-surface px-4 py-2 font-bold text-danger">
      The server’s disk is full. Nobody can scan, sign in or save until its operator makes room; it
      then resumes by itself.
    </p>
  );
}

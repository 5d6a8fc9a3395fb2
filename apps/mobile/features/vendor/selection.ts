import { createAccountStore } from '@/lib/session/account-store';

export interface NamedShow {
  id: string;
  name: string;
}

interface VendorSelection {
  /** The lot that the Scan tab adds to. */
  lotId: string | null;
  /** The show that new deals belong to. */
  show: NamedShow | null;
}

/** What the vendor is working on at this device. */
export const useVendorSelection = createAccountStore<VendorSelection>(
  { name: 'vendor-desk', version: 1 },
  () => ({
    lotId: null,
    show: null,
  }),
);

import AsyncStorage from '@react-native-async-storage/async-storage';
import { millisecondsInMinute } from 'date-fns/constants';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useSession } from '@/lib/session/session';

/** As long as a code works. */
const KEPT_MS = 20 * millisecondsInMinute;

interface CodeStep {
  email: string;
  /** Null while the address is being asked for. */
  sentAt: number | null;
}

const NOT_SENT: CodeStep = { email: '', sentAt: null };

/** Stored, because a phone may close the app while its user fetches the code from their mail. */
export const useCodeStep = create<CodeStep>()(
  persist(() => NOT_SENT, {
    name: 'sign-in-step',
    storage: createJSONStorage(() => AsyncStorage),
    merge(stored, current) {
      const { email, sentAt } = { ...NOT_SENT, ...(stored as Partial<CodeStep>) };
      return sentAt && Date.now() - sentAt < KEPT_MS ? { email, sentAt } : current;
    },
  }),
);

export const codeWasSent = (email: string): void =>
  void useCodeStep.setState({ email, sentAt: Date.now() });

useSession.subscribe(({ token }, before) => {
  if (token && before.status !== 'loading' && !before.token) useCodeStep.setState(NOT_SENT);
});

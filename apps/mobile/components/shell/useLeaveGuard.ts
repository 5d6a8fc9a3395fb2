import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { confirmDiscard } from '@/components/ui';
import { useSession } from '@/lib/session/session';

/** Asks before going back from a screen with typed text. Replacing it after a save does not ask. */
export function useLeaveGuard(dirty: boolean): void {
  const navigation = useNavigation();
  const signedIn = useSession((session) => session.status === 'signed-in');
  usePreventRemove(dirty && signedIn, async ({ data: { action } }) => {
    if (action.type === 'REPLACE' || (await confirmDiscard())) navigation.dispatch(action);
  });
}

import { freeGradesLeft } from '@tcscan/contracts/grades';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui';
import { useUser } from '@/lib/session/session';

/** With no free grade left it opens Plans at once, sparing the user photos that lead nowhere. */
export function GradeButton({ cardId }: { cardId: string }): ReactElement {
  const spent = freeGradesLeft(useUser()) === 0;
  return (
    <Button
      compact
      guardsSpot
      label="Grade"
      variant="outline"
      onPress={() => router.push(spent ? '/plans' : { pathname: '/grade', params: { cardId } })}
    />
  );
}

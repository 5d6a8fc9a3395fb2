import type { Card } from '@tcscan/contracts/cards';
import { getCard } from '@tcscan/contracts/catalog';
import { FREE_GRADES, freeGradesLeft, type CardSide } from '@tcscan/contracts/grades';
import { router, useLocalSearchParams } from 'expo-router';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/shell/Screen';
import { Button, EmptyState, ErrorState, Spinner, Text } from '@/components/ui';
import { joinFacts, placeOf } from '@/features/cards/describe';
import { useApiQuery } from '@/lib/api';
import { messageOf } from '@/lib/errors';
import { useOnline } from '@/lib/online';
import { useUser } from '@/lib/session/session';
import { GradeCamera } from './GradeCamera';
import { GradeResult } from './GradeResult';
import { PhotoReview } from './PhotoReview';
import { useGradeReport, useSubmitGrade, type GradePhotos } from './useGrading';

interface StepProps {
  card?: Card;
  scroll?: boolean;
  action?: ReactNode;
  children: ReactNode;
}

/** The frame of every step, with the count of free grades at its foot. */
function Step({ card, scroll, action, children }: StepProps): ReactElement {
  const left = freeGradesLeft(useUser());
  const footer = (left !== null || action) && (
    <>
      {left !== null && (
        <Text variant="mono" tone="soft" className="text-center">
          {left} of {FREE_GRADES} free grades left
        </Text>
      )}
      {action}
    </>
  );
  return (
    <Screen
      title="Grade"
      subtitle={card && joinFacts(card.name, placeOf(card))}
      back="/scan"
      scroll={scroll}
      footer={footer}
    >
      {children}
    </Screen>
  );
}

export function GradeScreen(): ReactElement {
  const { cardId, id } = useLocalSearchParams<{ cardId?: string; id?: string }>();
  const { data: card } = useApiQuery(
    getCard,
    { params: { id: cardId ?? '' } },
    { enabled: Boolean(cardId) },
  );
  const online = useOnline();
  const spent = freeGradesLeft(useUser()) === 0;
  const [photos, setPhotos] = useState<GradePhotos>({});
  const [shooting, setShooting] = useState<CardSide | null>(null);
  const submission = useSubmitGrade(cardId);
  const query = useGradeReport(id);
  const report = query.data;
  const { front, back } = photos;

  function startOver(side: CardSide | null, kept: GradePhotos): void {
    submission.reset();
    setPhotos(kept);
    setShooting(side);
    // Reloading the page reopens whichever grade the route names.
    router.setParams({ id: undefined });
  }

  function submit(): void {
    if (spent) return router.push('/plans');
    if (front)
      submission.mutate(
        { front, back },
        { onSuccess: (queued) => router.setParams({ id: queued.id }) },
      );
  }

  if (report?.status === 'done') {
    const again = (): void => (spent ? router.push('/plans') : startOver(null, {}));
    return (
      <Step card={card} action={<Button label="Grade again" variant="outline" onPress={again} />}>
        <GradeResult report={report} />
      </Step>
    );
  }
  if (!online) {
    return (
      <Step card={card}>
        <EmptyState
          icon={WifiSlashIcon}
          title="You're offline"
          message="Grading needs a connection. It goes on from here when you are back online."
        />
      </Step>
    );
  }
  if (report?.failure) {
    const { photo, message } = report.failure;
    return (
      <Step card={card}>
        <View role="alert">
          <EmptyState
            icon={WarningIcon}
            title={`The ${photo ?? 'card'} could not be graded`}
            message={`${message} This attempt was not counted.`}
          >
            <Button label="Retry" onPress={() => startOver(front ? photo : null, photos)} />
          </EmptyState>
        </View>
      </Step>
    );
  }
  if (id) {
    return (
      <Step card={card}>
        {query.error ? (
          <ErrorState error={query.error} onRetry={query.refetch} />
        ) : (
          <View className="items-center gap-3 py-16">
            <Spinner label="Grading" />
            <Text tone="soft">Measuring corners, edges and surface…</Text>
          </View>
        )}
      </Step>
    );
  }
  if (shooting || !front) {
    const side = shooting ?? 'front';
    return (
      <Step card={card} scroll={false}>
        <GradeCamera
          side={side}
          sampleId={card?.sample ? card.printingId : undefined}
          onPhoto={(photo) => startOver(null, { ...photos, [side]: photo })}
          onCancel={front && (() => setShooting(null))}
        />
      </Step>
    );
  }
  const action = (
    <>
      {submission.error && (
        <Text variant="small" tone="danger" role="alert" className="text-center">
          {messageOf(submission.error)}
        </Text>
      )}
      <Button
        label={submission.error ? 'Retry' : 'Grade this card'}
        loading={submission.isPending}
        onPress={submit}
      />
    </>
  );
  return (
    <Step card={card} action={action}>
      <PhotoReview
        photos={photos}
        onShoot={setShooting}
        onRemoveBack={() => setPhotos({ front })}
      />
    </Step>
  );
}

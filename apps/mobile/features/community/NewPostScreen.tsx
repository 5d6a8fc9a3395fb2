import type { Card } from '@tcscan/contracts/cards';
import { createPost } from '@tcscan/contracts/community';
import { CardsIcon } from 'phosphor-react-native/src/icons/Cards';
import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useEffect, useState, type ReactElement } from 'react';
import { goBack, Screen } from '@/components/shell/Screen';
import { useLeaveGuard } from '@/components/shell/useLeaveGuard';
import { Button, FormError, FormField, IconButton, showError, useZodForm } from '@/components/ui';
import { CardRow } from '@/features/cards/CardRow';
import { CardSearchSheet } from '@/features/search/CardSearchSheet';
import { useApiMutation } from '@/lib/api';
import { pickPhoto, uploadPhoto, type Photo } from '@/lib/photo';
import { useUser } from '@/lib/session/session';
import { COMMUNITY_READS } from './reads';
import { PostPhoto } from './ContentView';

export function NewPostScreen(): ReactElement {
  const { displayName } = useUser();
  const form = useZodForm(createPost.body, { text: '' });
  const [card, setCard] = useState<Card | null>(null);
  const [photo, setPhoto] = useState<Photo | null>(null);
  const [searching, setSearching] = useState(false);
  const save = useApiMutation(createPost, { quiet: true, invalidates: COMMUNITY_READS });

  useLeaveGuard(form.formState.isDirty && !save.isSuccess);
  // After the render that lifts the guard, or leaving would ask about the text just posted.
  useEffect(() => {
    if (save.isSuccess) goBack('/community');
  }, [save.isSuccess]);

  const post = form.submit(async ({ text }) =>
    save.mutateAsync({
      body: { text, cardId: card?.id, photoKey: photo && (await uploadPhoto(photo)) },
    }),
  );

  return (
    <Screen
      title="New post"
      subtitle={`As ${displayName}`}
      back="/community"
      footer={
        <>
          <FormError control={form.control} />
          <Button label="Post" loading={form.formState.isSubmitting} onPress={post} />
        </>
      }
    >
      <FormField
        multiline
        control={form.control}
        name="text"
        label="Your post"
        hint="Everyone who is signed in can read it."
      />
      {card ? (
        <CardRow
          card={card}
          trailing={
            <IconButton icon={XIcon} label="Remove the card" onPress={() => setCard(null)} />
          }
        />
      ) : (
        <Button
          variant="outline"
          icon={CardsIcon}
          label="Add a card"
          onPress={() => setSearching(true)}
        />
      )}
      {photo && <PostPhoto uri={photo.uri} />}
      <Button
        variant="outline"
        icon={photo ? XIcon : ImageIcon}
        label={photo ? 'Remove the photo' : 'Add a photo'}
        onPress={() => (photo ? setPhoto(null) : pickPhoto().then(setPhoto, showError))}
      />
      <CardSearchSheet
        open={searching}
        onClose={() => setSearching(false)}
        onPick={(picked) => setCard(picked.card)}
      />
    </Screen>
  );
}

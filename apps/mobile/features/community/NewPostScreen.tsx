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
import { pickPhoto, uploadPhoto, type Photo } from '@/lib/photo';
import { useUser } from '@/lib/session/session';
import { PostPhoto } from './ContentView';
import { sendPost } from './writes';

export function NewPostScreen(): ReactElement {
  const { displayName } = useUser();
  const form = useZodForm(createPost.body, { text: '' });
  const [card, setCard] = useState<Card | null>(null);
  const [photo, setPhoto] = useState<Photo | null>(null);
  const [searching, setSearching] = useState(false);
  const [sent, setSent] = useState(false);

  useLeaveGuard(form.formState.isDirty && !sent);
  // After the render that lifts the guard, or leaving would ask about the text just posted.
  useEffect(() => {
    if (sent) goBack('/community');
  }, [sent]);

  const post = form.submit(async ({ text }) => {
    const photoKey = photo && (await uploadPhoto(photo));
    await sendPost({ body: { text, cardId: card?.id, photoKey } });
    setSent(true);
  });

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

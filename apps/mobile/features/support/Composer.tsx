import { MAX_ATTACHMENTS, messageTextSchema } from '@tcscan/contracts/tickets';
import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import { PaperPlaneRightIcon } from 'phosphor-react-native/src/icons/PaperPlaneRight';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton, Text, TextField } from '@/components/ui';
import { threadPath, useDraft } from './drafts';
import { StoredPictures } from './Pictures';
import { sendDraft } from './support-outbox';

export function Composer({
  ticketId,
  closed,
}: {
  ticketId: string;
  closed: boolean;
}): ReactElement {
  const draftPath = threadPath(ticketId);
  const { draft, change, addPicture, removePicture } = useDraft(draftPath);
  const [refused, setRefused] = useState(false);
  const fault = messageTextSchema.safeParse(draft.text).error?.issues[0]?.message;

  function send(): void {
    setRefused(fault !== undefined);
    if (!fault) sendDraft({ draft, draftPath, ticketId });
  }

  return (
    <>
      <StoredPictures names={draft.pictures} onRemove={removePicture} />
      <View className="flex-row items-end gap-2">
        <IconButton
          icon={ImageIcon}
          label="Attach a picture"
          variant="outline"
          className="size-12"
          disabled={draft.pictures.length >= MAX_ATTACHMENTS}
          onPress={addPicture}
        />
        <TextField
          multiline
          hideLabel
          label="Reply"
          placeholder={closed ? 'Write to reopen' : 'Write a reply'}
          className="flex-1"
          inputClassName="max-h-36 min-h-12 web:field-sizing-content web:resize-none"
          value={draft.text}
          onChangeText={(text) => change({ text })}
        />
        <IconButton
          icon={PaperPlaneRightIcon}
          label="Send"
          variant="primary"
          className="size-12"
          onPress={send}
        />
      </View>
      {refused && fault ? (
        <Text variant="small" tone="danger" role="alert">
          {fault}
        </Text>
      ) : null}
    </>
  );
}

import { MAX_ATTACHMENTS, messageSchema } from '@tcscan/contracts/tickets';
import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import { PaperPlaneRightIcon } from 'phosphor-react-native/src/icons/PaperPlaneRight';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton, Text, TextField } from '@/components/ui';
import { threadPath, useDraft } from './drafts';
import { StoredPictures } from './Pictures';
import { sendDraft } from './support-outbox';

interface ReplyBoxProps {
  text: string;
  closed: boolean;
  fault?: string;
  sending?: boolean;
  /** Stands before the field. */
  children?: ReactNode;
  onChange: (text: string) => void;
  onSend: () => void;
}

export function ReplyBox({
  text,
  closed,
  fault,
  sending,
  children,
  onChange,
  onSend,
}: ReplyBoxProps): ReactElement {
  return (
    <>
      <View className="flex-row items-end gap-2">
        {children}
        <TextField
          multiline
          hideLabel
          label="Reply"
          placeholder={closed ? 'Write to reopen' : 'Write a reply'}
          className="flex-1"
          inputClassName="max-h-36 min-h-12 web:field-sizing-content web:resize-none"
          value={text}
          readOnly={sending}
          onChangeText={onChange}
        />
        <IconButton
          icon={PaperPlaneRightIcon}
          label="Send"
          variant="primary"
          className="size-12"
          disabled={sending}
          onPress={onSend}
        />
      </View>
      {fault ? (
        <Text variant="small" tone="danger" role="alert">
          {fault}
        </Text>
      ) : null}
    </>
  );
}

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
  const fault = messageSchema.safeParse({ text: draft.text, attachmentKeys: draft.pictures }).error
    ?.issues[0]?.message;

  function send(): void {
    setRefused(fault !== undefined);
    if (!fault) sendDraft({ draft, draftPath, ticketId });
  }

  return (
    <>
      <StoredPictures names={draft.pictures} onRemove={removePicture} />
      <ReplyBox
        text={draft.text}
        closed={closed}
        fault={refused ? fault : undefined}
        onChange={(text) => change({ text })}
        onSend={send}
      >
        <IconButton
          icon={ImageIcon}
          label="Attach a picture"
          variant="outline"
          className="size-12"
          disabled={draft.pictures.length >= MAX_ATTACHMENTS}
          onPress={addPicture}
        />
      </ReplyBox>
    </>
  );
}

import type { ReportKind } from '@tcscan/contracts/ticket-reports';
import { createTicket } from '@tcscan/contracts/tickets';
import { router, useLocalSearchParams } from 'expo-router';
import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import { PaperPlaneRightIcon } from 'phosphor-react-native/src/icons/PaperPlaneRight';
import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { z } from 'zod';
import { goBack, Screen } from '@/components/shell/Screen';
import {
  Button,
  confirmDiscard,
  Section,
  Segmented,
  SkeletonRows,
  TextField,
} from '@/components/ui';
import {
  BLANK,
  forgetPictures,
  NEW_TICKET,
  saveDraft,
  threadPath,
  useDraft,
  type Draft,
} from './drafts';
import { EvidenceList } from './EvidenceList';
import { HelpAnswers } from './HelpAnswers';
import { StoredPictures } from './Pictures';
import { evidenceFor, requestOf, wordingOf, type Complaint, type ReportedScan } from './report';
import { useReported, type ReportParams } from './start-report';
import { sendDraft } from './support-outbox';

const TITLES: Record<ReportKind, string> = {
  'wrong-card': 'Report wrong card',
  'wrong-price': 'Report wrong price',
};

const KINDS = [
  { value: 'wrong-card', label: 'The card is wrong' },
  { value: 'wrong-price', label: 'The price is wrong' },
] as const;

interface FormProps {
  draftPath: string;
  start: Draft;
  scan?: ReportedScan;
}

function TicketForm({ draftPath, start, scan }: FormProps): ReactElement {
  const { draft, saved, change, addPicture, removePicture } = useDraft(draftPath, start);
  // A draft of release 0.1 has no complaint of its own.
  const complaint = draft.complaint ?? start.complaint;
  const [attempt, setAttempt] = useState<'none' | 'faulty' | 'sent'>('none');
  const subjectField = useRef<TextInput>(null);
  const messageField = useRef<TextInput>(null);
  const { error } = createTicket.body.safeParse({
    subject: draft.subject,
    body: draft.text,
    screenshotKey: draft.pictures[0],
  });
  const errors = error ? z.flattenError(error).fieldErrors : {};
  const faults = attempt === 'faulty' ? errors : {};

  function send(): void {
    setAttempt(error ? 'faulty' : 'sent');
    // The focus scrolls its field into view.
    if (error) return (errors.subject ? subjectField : messageField).current?.focus();
    const report = complaint && requestOf(complaint, scan, draft.leftOut);
    router.replace(threadPath(sendDraft({ draft, draftPath, report })));
  }

  /** The words follow the kind, unless they are the user's own. */
  function changeKind(before: Complaint, kind: ReportKind): void {
    const after = { ...before, kind };
    const [old, next] = [wordingOf(before, scan), wordingOf(after, scan)];
    change({
      complaint: after,
      subject: draft.subject === old.subject ? next.subject : draft.subject,
      text: draft.text === old.text ? next.text : draft.text,
    });
  }

  async function discard(): Promise<void> {
    if (!(await confirmDiscard())) return;
    saveDraft(draftPath, null);
    forgetPictures(draft.pictures);
    goBack('/support');
  }

  return (
    <Screen
      title={complaint ? TITLES[complaint.kind] : 'New ticket'}
      subtitle={saved ? 'Draft saved' : 'We answer here and by e-mail'}
      back="/support"
      actions={saved && <Button compact label="Discard" variant="ghost" onPress={discard} />}
      footer={
        <Button
          label="Send"
          icon={PaperPlaneRightIcon}
          disabled={attempt === 'sent'}
          onPress={send}
        />
      }
    >
      {scan && complaint?.shown && (
        <Segmented<ReportKind>
          label="What is wrong"
          options={KINDS}
          value={complaint.kind}
          onChange={(kind) => changeKind(complaint, kind)}
        />
      )}
      <TextField
        ref={subjectField}
        label="Subject"
        inputClassName="web:scroll-my-12"
        value={draft.subject}
        error={faults.subject?.[0]}
        onChangeText={(subject) => change({ subject })}
      />
      <TextField
        ref={messageField}
        multiline
        label="Message"
        placeholder="What happened, and what did you expect?"
        inputClassName="max-h-64 web:field-sizing-content web:resize-none web:scroll-my-12"
        value={draft.text}
        error={faults.body?.[0]}
        onChangeText={(text) => change({ text })}
      />
      <HelpAnswers subject={draft.subject} text={draft.text} />
      {complaint && (
        <Section title="Sent with this report">
          <EvidenceList
            evidence={evidenceFor(complaint, scan)}
            leftOut={draft.leftOut}
            onLeftOut={(leftOut) => change({ leftOut })}
          />
        </Section>
      )}
      <StoredPictures names={draft.pictures} onRemove={removePicture} />
      {draft.pictures.length === 0 && (
        <Button
          compact
          label="Add a screenshot"
          icon={ImageIcon}
          variant="outline"
          className="self-start"
          onPress={addPicture}
        />
      )}
    </Screen>
  );
}

/** `?scanId=` and `?cardId=` make it a report; `?subject=` and `?body=` fill in a plain ticket. */
export function NewTicketScreen(): ReactElement {
  const { scanId, cardId, condition, kind, subject, body } = useLocalSearchParams<
    ReportParams & { subject?: string; body?: string }
  >();
  const reported = useReported({ scanId, cardId, condition, kind });
  if (reported === 'loading') {
    return (
      <Screen title="Report" back="/support">
        <SkeletonRows />
      </Screen>
    );
  }
  const given = Object.entries({ scanId, cardId, condition, kind, subject, body }).flatMap(
    ([name, value]) => (value ? [`${name}=${encodeURIComponent(value)}`] : []),
  );
  const draftPath = given.length > 0 ? `${NEW_TICKET}?${given.join('&')}` : NEW_TICKET;
  const start = reported
    ? { ...BLANK, ...wordingOf(reported.complaint, reported.scan), complaint: reported.complaint }
    : { ...BLANK, subject: subject ?? '', text: body ?? '' };
  return <TicketForm key={draftPath} draftPath={draftPath} start={start} scan={reported?.scan} />;
}

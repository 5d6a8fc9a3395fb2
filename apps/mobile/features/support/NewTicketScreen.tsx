import { ticketFieldsSchema, type ReportKind } from '@tcscan/contracts/tickets';
import { router, useLocalSearchParams } from 'expo-router';
import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import { PaperPlaneRightIcon } from 'phosphor-react-native/src/icons/PaperPlaneRight';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { goBack, Screen } from '@/components/shell/Screen';
import { Button, confirmDiscard, Section, SkeletonRows, TextField } from '@/components/ui';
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
import { StoredPictures } from './Pictures';
import { draftOf, requestOf, useReport, type Report, type ReportTarget } from './report';
import { sendDraft } from './support-outbox';

const TITLES: Record<ReportKind, string> = {
  'wrong-card': 'Report wrong card',
  'wrong-price': 'Report wrong price',
};

interface FormProps {
  draftPath: string;
  start: Draft;
  report: Report | null;
}

function TicketForm({ draftPath, start, report }: FormProps): ReactElement {
  const { draft, saved, change, addPicture, removePicture } = useDraft(draftPath, start);
  const [attempt, setAttempt] = useState<'none' | 'faulty' | 'sent'>('none');
  const { error } = ticketFieldsSchema.safeParse({ subject: draft.subject, body: draft.text });
  const faults = error && attempt === 'faulty' ? z.flattenError(error).fieldErrors : {};

  function send(): void {
    setAttempt(error ? 'faulty' : 'sent');
    if (error) return;
    const request = report ? requestOf(report, draft.leftOut) : undefined;
    router.replace(threadPath(sendDraft({ draft, draftPath, report: request })));
  }

  async function discard(): Promise<void> {
    if (!(await confirmDiscard())) return;
    saveDraft(draftPath, null);
    forgetPictures(draft.pictures);
    goBack('/support');
  }

  return (
    <Screen
      title={report ? TITLES[report.kind] : 'New ticket'}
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
      <TextField
        label="Subject"
        value={draft.subject}
        error={faults.subject?.[0]}
        onChangeText={(subject) => change({ subject })}
      />
      <TextField
        multiline
        label="Message"
        placeholder="What happened, and what did you expect?"
        inputClassName="web:field-sizing-content web:resize-none"
        value={draft.text}
        error={faults.body?.[0]}
        onChangeText={(text) => change({ text })}
      />
      {report && (
        <Section title="Sent with this report">
          <EvidenceList
            evidence={report.evidence}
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
  const { scanId, cardId, condition, subject, body } = useLocalSearchParams<
    ReportTarget & { subject?: string; body?: string }
  >();
  const report = useReport({ scanId, cardId, condition });
  if (report === 'loading') {
    return (
      <Screen title={TITLES[scanId ? 'wrong-card' : 'wrong-price']} back="/support">
        <SkeletonRows />
      </Screen>
    );
  }
  const given = Object.entries({ scanId, cardId, condition, subject, body }).flatMap(
    ([name, value]) => (value ? [`${name}=${encodeURIComponent(value)}`] : []),
  );
  const draftPath = given.length > 0 ? `${NEW_TICKET}?${given.join('&')}` : NEW_TICKET;
  const start = report ? draftOf(report) : { ...BLANK, subject: subject ?? '', text: body ?? '' };
  return <TicketForm key={draftPath} {...{ draftPath, start, report }} />;
}

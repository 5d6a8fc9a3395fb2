import { ChatTextIcon } from '@phosphor-icons/react';
import type { Card } from '@tcscan/contracts/cards';
import { answerReports, type ConsoleCard, type OpenReport } from '@tcscan/contracts/console-cards';
import { REPORT_NAMES } from '@tcscan/contracts/ticket-reports';
import { useState, type ReactElement } from 'react';
import { Link } from 'react-router';
import { toast } from 'sonner';
import { create } from 'zustand';
import { messageOf, useWrite } from '../../lib/api';
import { since } from '../../lib/format';
import { Button } from '../../ui/Button';
import { Checkbox, TextArea } from '../../ui/fields';
import { CardLine, Picture, Tag } from '../../ui/parts';
import { SavedReplyPicker, withSavedReply } from '../saved-replies/SavedReplyPicker';
import { CardPicker } from './CardPicker';
import { describePrice } from './describe-price';

/** By card id, so that looking into one of the tickets loses no text. */
const useReplies = create<Record<string, string>>(() => ({}));

/** A report is chosen as it was read: a new message in it takes the tick away. */
const keyOf = ({ id, revision }: OpenReport): string => `${id} ${revision}`;

interface RowProps {
  report: OpenReport;
  chosen: boolean;
  onToggle: () => void;
}

function ReportRow({ report, chosen, onToggle }: RowProps): ReactElement {
  return (
    <li className="flex items-center gap-3 border-b py-2">
      <Checkbox checked={chosen} onChange={onToggle}>
        <span className="sr-only">Answer {report.reference}</span>
      </Checkbox>
      <div className="flex min-w-0 grow flex-col gap-0.5">
        <p className="fact flex flex-wrap items-center gap-x-2.5">
          <Link to={`/tickets/${report.id}`} className="text-ink underline">
            {report.reference}
          </Link>
          <Tag>{REPORT_NAMES[report.kind]}</Tag>
          <span className="truncate">{report.userEmail}</span>
          <span>waiting {since(report.waitingSince)}</span>
        </p>
        <p dir="auto" className="typed">
          {report.text}
        </p>
        {report.price && <p className="fact">Shown: {describePrice(report.price)}</p>}
      </div>
      {report.photoUrl && (
        <Picture
          url={report.photoUrl}
          label={`Photo of ${report.reference}`}
          className="h-16 w-12 object-cover"
        />
      )}
    </li>
  );
}

/** The reports about one card, and one reply for those that are ticked. */
export function OpenReports({ card, reports }: ConsoleCard): ReactElement {
  const text = useReplies((replies) => replies[card.id] ?? '');
  const setText = (typed: string): void => useReplies.setState({ [card.id]: typed });
  // A wrong price and a wrong card seldom have the same answer.
  const [ticked, setTicked] = useState(() =>
    reports.filter(({ kind }) => kind === reports[0]?.kind).map(keyOf),
  );
  const [dialog, setDialog] = useState<'saved' | 'card'>();
  const [correctTo, setCorrectTo] = useState<Card>();
  const chosen = reports.filter((report) => ticked.includes(keyOf(report)));
  const answer = useWrite(answerReports, {
    quiet: true,
    onSuccess({ answered, skipped }) {
      if (answered.length > 0) toast.success(`Answered ${answered.length}`);
      if (skipped.length > 0)
        toast.error(`Not sent to ${skipped.join(', ')}, which changed meanwhile.`);
      else setText('');
    },
  });

  function send(close: boolean): void {
    const tickets = chosen.map(({ id, revision }) => ({ id, revision }));
    answer.mutate({
      params: { id: card.id },
      body: { tickets, text, close, correctTo: correctTo?.id },
    });
  }

  function toggle(key: string): void {
    setTicked(ticked.includes(key) ? ticked.filter((other) => other !== key) : [...ticked, key]);
  }

  if (reports.length === 0) return <p className="text-ink-soft">None.</p>;
  const held = chosen.length === 0 || answer.isPending;
  return (
    <>
      <ul className="max-h-96 overflow-y-auto border-t">
        {reports.map((report) => (
          <ReportRow
            key={report.id}
            report={report}
            chosen={chosen.includes(report)}
            onToggle={() => toggle(keyOf(report))}
          />
        ))}
      </ul>
      {correctTo && (
        <CardLine card={correctTo}>
          <span className="text-xs text-ink-soft">Their scans become this card</span>
          <Button label="Leave them" onClick={() => setCorrectTo(undefined)} />
        </CardLine>
      )}
      <TextArea
        hideLabel
        dir="auto"
        label="One reply for all"
        placeholder="One reply for all. Each user gets it in their own ticket."
        className="min-h-16! resize-none text-[15px] field-sizing-content"
        value={text}
        error={answer.error ? messageOf(answer.error) : undefined}
        onChange={({ target }) => setText(target.value)}
      />
      <div className="flex flex-wrap gap-2">
        <Button
          iconOnly
          icon={ChatTextIcon}
          label="Saved replies"
          onClick={() => setDialog('saved')}
        />
        {chosen.some(({ kind }) => kind === 'wrong-card') && (
          <Button label="Correct their scans" onClick={() => setDialog('card')} />
        )}
        <Button
          label={`Reply and close ${chosen.length}`}
          className="ml-auto"
          disabled={held}
          onClick={() => send(true)}
        />
        <Button
          variant="primary"
          label={`Reply to ${chosen.length}`}
          disabled={held}
          onClick={() => send(false)}
        />
      </div>
      {dialog === 'saved' && (
        <SavedReplyPicker
          onClose={() => setDialog(undefined)}
          onPick={(saved) => {
            setText(withSavedReply(text, saved));
            setDialog(undefined);
          }}
        />
      )}
      {dialog === 'card' && (
        <CardPicker
          start={card.name}
          onClose={() => setDialog(undefined)}
          onPick={(picked) => {
            setCorrectTo(picked);
            setDialog(undefined);
          }}
        />
      )}
    </>
  );
}

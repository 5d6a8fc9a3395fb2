import { useState, type ReactElement } from 'react';
import { Button, Text } from '@/components/ui';

/** Up to eight lines or 500 characters. */
const OPENING = /^(?:[^\n]*\n){0,7}[^\n]*/;
const MOST_CHARACTERS = 500;

/** A user's text, without runs of empty lines, and cut short until the reader asks for the rest. */
export function LongText({ text }: { text: string }): ReactElement {
  // The list reuses this for other posts, so it remembers which text was opened.
  const [opened, setOpened] = useState<string>();
  const whole = text.replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, '\n').replace(/\n\s*\n/g, '\n\n');
  const opening = [...(OPENING.exec(whole)?.[0] ?? '')].slice(0, MOST_CHARACTERS).join('');
  const open = opened === text;
  if (opening === whole) return <Text selectable>{whole}</Text>;
  return (
    <>
      <Text selectable>{open ? whole : `${opening.trimEnd()}…`}</Text>
      <Button
        compact
        variant="ghost"
        label={open ? 'Show less' : 'Show more'}
        className="-my-2 -ml-3 self-start"
        onPress={() => setOpened(open ? undefined : text)}
      />
    </>
  );
}

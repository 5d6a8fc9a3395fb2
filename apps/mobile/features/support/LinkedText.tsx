import { Link } from 'expo-router';
import type { ReactElement } from 'react';
import { Text } from '@/components/ui';

/** Without the punctuation of the sentence around it. */
const WEB_ADDRESS = /\b((?:https?:\/\/|www\.)(?:[^\s<>()]|\([^\s<>()]*\))+(?<![.,;:!?'"]))/i;

/** Someone's words as plain text, in which web addresses open. */
export function LinkedText({
  text,
  className,
}: {
  text: string;
  className?: string;
}): ReactElement {
  return (
    <Text selectable className={className}>
      {text.split(WEB_ADDRESS).map((part, place) =>
        place % 2 === 0 ? (
          part
        ) : (
          <Link
            key={place}
            href={part.replace(/^www/i, 'https://www')}
            target="_blank"
            rel="noreferrer"
            style={{ textDecorationLine: 'underline' }}
          >
            {part}
          </Link>
        ),
      )}
    </Text>
  );
}

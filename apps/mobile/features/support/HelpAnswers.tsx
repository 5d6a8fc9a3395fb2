import { keepPreviousData } from '@tanstack/react-query';
import { findHelp, MAX_HELP_QUESTION_LENGTH } from '@tcscan/contracts/help';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { Icon, Section, Tappable, Text } from '@/components/ui';
import { cn } from '@/lib/cn';
import { useApiQuery } from '@/lib/api';
import { LinkedText } from './LinkedText';

const TYPING_PAUSE_MS = 400;

/** The help answers that match what is being written, if there are any. */
export function HelpAnswers({
  subject,
  text,
}: {
  subject: string;
  text: string;
}): ReactElement | null {
  const typed = `${subject} ${text}`.trim().slice(0, MAX_HELP_QUESTION_LENGTH);
  const [q] = useDebounce(typed, TYPING_PAUSE_MS);
  const { data } = useApiQuery(
    findHelp,
    { query: { q } },
    { enabled: q !== '', placeholderData: keepPreviousData },
  );
  const [openId, setOpenId] = useState<string>();
  if (!q || !data?.items.length) return null;
  return (
    <Section title="This may help">
      <View className="rounded-card border border-rule bg-surface">
        {data.items.map(({ id, title, text: answer }, index) => (
          <View key={id} className={cn(index > 0 && 'border-t border-rule')}>
            <Tappable
              aria-expanded={id === openId}
              className="flex-row items-center gap-3 px-3 py-2"
              onPress={() => setOpenId(id === openId ? undefined : id)}
            >
              <Text variant="name" className="flex-1">
                {title}
              </Text>
              <Icon icon={id === openId ? CaretUpIcon : CaretDownIcon} size={16} tone="soft" />
            </Tappable>
            {id === openId && <LinkedText text={answer} className="px-3 pb-3" />}
          </View>
        ))}
      </View>
    </Section>
  );
}

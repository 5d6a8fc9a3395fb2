import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import DateTimePicker from 'react-native-modal-datetime-picker';
import { Tappable, Text } from '@/components/ui';
import { formatDate } from '@/lib/format';

export interface DayPickerProps {
  label: string;
  /** A calendar day, as 2027-03-06. */
  value: string;
  onChange: (day: string) => void;
}

export function DayPicker({ label, value, onChange }: DayPickerProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Tappable
        aria-label={`${label}: ${formatDate(value)}`}
        className="min-h-12 justify-center rounded-control border border-ink-soft bg-surface px-3"
        onPress={() => setOpen(true)}
      >
        <Text>{formatDate(value)}</Text>
      </Tappable>
      <DateTimePicker
        mode="date"
        isVisible={open}
        date={parseISO(value)}
        onCancel={() => setOpen(false)}
        onConfirm={(picked) => {
          // Android opens its dialog again unless it is hidden before anything else changes.
          setOpen(false);
          onChange(lightFormat(picked, 'yyyy-MM-dd'));
        }}
      />
    </>
  );
}

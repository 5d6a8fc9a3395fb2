import type { CrossGrade } from '@tcscan/contracts/grades';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';

export const DISCLAIMER = 'This is an estimate from photos, not a professional certification.';

/** A row of labelled figures. */
export function Scores({
  scores,
}: {
  scores: [label: string, score: number | null][];
}): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      {scores.map(([label, score]) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label} ${score}`}
          className="min-w-16 flex-1 items-center gap-1 rounded-card border border-rule bg-surface px-1 py-3"
        >
          <Text variant="label">{label}</Text>
          <Text variant="price" className="text-xl">
            {score}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function CrossGrades({ grades }: { grades: CrossGrade[] }): ReactElement {
  return <Scores scores={grades.map(({ company, grade }) => [company, grade])} />;
}

import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { buzz } from '@/lib/haptics';
import { useMoney } from '@/lib/money';
import { spokenResult } from './ResultCard';
import type { Outcome } from './scanner-store';

/** Tells of each outcome by touch and by voice. Returns the sentence, for a browser's live region. */
export function useAnnouncement(outcome: Outcome | null): string {
  const money = useMoney();
  const sentence = outcome?.scanned ? spokenResult(outcome.scanned, money) : '';
  const key = outcome?.key;
  const priced = Boolean(sentence);
  useEffect(() => {
    if (key) buzz(priced ? 'success' : 'warning');
  }, [key, priced]);
  useEffect(() => {
    if (key)
      AccessibilityInfo.announceForAccessibility(
        sentence || 'No price yet. This scan needs your attention.',
      );
  }, [key, sentence]);
  return sentence;
}

import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { figureOf, spokenResult } from '@/features/scan-result/describe-record';
import { isFind, useFindSettings } from '@/features/scan-result/finds';
import { isSettled, type Scanned } from '@/features/scanned';
import { buzz } from '@/lib/haptics';
import { useMoney, type Money } from '@/lib/money';
import { chime } from './chime';

function sentenceOf(record: Scanned | undefined, money: Money): string {
  if (!record || record.status === 'unsent') return '';
  const find = isFind(record) ? 'A find. ' : '';
  if (isSettled(record)) return find + spokenResult(record, money);
  if (record.status === 'unrecognized') return 'Card not recognized.';
  return `${find}To check: ${record.candidates[0]?.card.name}, ${figureOf(record, money)}.`;
}

/** Tells of each answer by touch, sound and voice. Returns the sentence, for a browser's live region. */
export function useAnnouncement(record: Scanned | undefined): string {
  const sentence = sentenceOf(record, useMoney());
  const told = useRef(new Set<string>());
  useEffect(() => {
    if (!record || record.status === 'unsent') return;
    const news = isFind(record) ? 'find' : isSettled(record) ? 'success' : 'warning';
    if (told.current.has(`${record.key} ${news}`)) return;
    told.current.add(`${record.key} ${news}`);
    buzz(news);
    if (news === 'find' && useFindSettings.getState().sound) chime();
  }, [record]);
  useEffect(() => {
    if (sentence) AccessibilityInfo.announceForAccessibility(sentence);
  }, [record?.key, sentence]);
  return sentence;
}

import { useWindowDimensions } from 'react-native';

/** From this width the tabs become a side rail and sheets become dialogs. */
const WIDE_FROM = 1024;

export const TAB_BAR = { height: 56, margin: 12 };

export function useWide(): boolean {
  return useWindowDimensions().width >= WIDE_FROM;
}

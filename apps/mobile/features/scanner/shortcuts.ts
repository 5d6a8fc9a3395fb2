/** Keyboard shortcuts exist on the web only. */
export function useShortcuts(_keys: Record<string, () => void> | null): void {}

// A phone runs the app once.

export function tellOtherTabs(): void {}

export function onReturnFromOtherTab(_reload: () => void): void {}

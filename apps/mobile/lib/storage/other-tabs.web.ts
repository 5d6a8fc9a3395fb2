const channel = new BroadcastChannel('account-stores');

export function tellOtherTabs(): void {
  channel.postMessage('changed');
}

/** Runs `reload` when the user comes back to this tab after another has stored something. */
export function onReturnFromOtherTab(reload: () => void): void {
  let outdated = false;
  channel.onmessage = () => (outdated = true);
  window.addEventListener('focus', () => {
    if (outdated) reload();
    outdated = false;
  });
}

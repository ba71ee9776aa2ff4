/** Stands in for the dialer, a map app or Settings by showing the link that a phone would open. */
export function showExternalApp(url: string): void {
  const dialog = document.createElement('dialog');
  const link = Object.assign(document.createElement('a'), { href: url, textContent: url });
  const closeButton = Object.assign(document.createElement('button'), {
    textContent: 'Return to the app',
    onclick: () => dialog.close(),
  });
  dialog.className = 'external-app';
  dialog.onclose = () => dialog.remove();
  dialog.append('A phone opens another app with this link:', link, closeButton);
  document.body.append(dialog);
  dialog.showModal();
}

export async function openUrl(url: string): Promise<void> {
  if (/^https?:/.test(url)) window.open(url, '_blank', 'noopener');
  else showExternalApp(url);
}

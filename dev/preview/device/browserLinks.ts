function showDialog(heading: string, content: HTMLElement): void {
  const dialog = document.createElement('dialog');
  const closeButton = Object.assign(document.createElement('button'), {
    textContent: 'Return to the app',
    autofocus: true,
    onclick: () => dialog.close(),
  });
  dialog.className = 'external-app';
  dialog.onclose = () => dialog.remove();
  dialog.append(heading, content, closeButton);
  document.body.append(dialog);
  dialog.showModal();
}

/** Stands in for the dialer, a map app or Settings by showing the link that a phone would open. */
export function showExternalApp(url: string): void {
  const link = Object.assign(document.createElement('a'), { href: url, textContent: url });
  showDialog('A phone opens another app with this link:', link);
}

export async function openUrl(url: string): Promise<void> {
  if (/^https?:/.test(url)) window.open(url, '_blank', 'noopener');
  else showExternalApp(url);
}

export async function shareText(_title: string, message: string): Promise<void> {
  const quote = Object.assign(document.createElement('blockquote'), { textContent: message });
  showDialog('A phone opens its share sheet with this text:', quote);
}

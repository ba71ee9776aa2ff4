import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

const MAX_STORED_MESSAGES = 1000;

export interface InboxMessage {
  recipient: string;
  subject: string;
  code: string | undefined;
  receivedAt: string;
}

export type MailInbox = Awaited<ReturnType<typeof startMailInbox>>;

/** An SMTP server on loopback that keeps the latest messages in memory, newest first. */
export async function startMailInbox(port = 0) {
  const messages: InboxMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, session, acknowledge) {
      const { subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
      messages.unshift({
        recipient: session.envelope.rcptTo[0]?.address ?? '',
        subject,
        code: /\d{6}/.exec(text)?.[0],
        receivedAt: new Date().toISOString(),
      });
      messages.splice(MAX_STORED_MESSAGES);
      acknowledge();
    },
  });
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    findLatestCode: (email: string) => messages.find(({ recipient }) => recipient === email)?.code,
    close: () => new Promise<void>(resolve => smtpServer.close(resolve)),
  };
}

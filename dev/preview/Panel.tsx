import { useEffect, useState } from 'react';
import type { InboxMessage } from '../mail-inbox';
import { TEST_LOGINS } from '../test-logins';
import { PositionPicker } from './PositionPicker';

const POLL_INTERVAL_MS = 1500;
const SHOWN_MESSAGE_COUNT = 5;

function useInboxMessages(): InboxMessage[] {
  const [messages, setMessages] = useState<InboxMessage[]>([]);
  useEffect(() => {
    const timer = setInterval(async () => {
      const response = navigator.onLine && (await fetch('/inbox').catch(() => null));
      if (response) setMessages(await response.json());
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return messages.slice(0, SHOWN_MESSAGE_COUNT);
}

/** Development aids beside the phone frame. None of this is part of the app. */
export function Panel() {
  const messages = useInboxMessages();
  return (
    <>
      <h2>Test logins</h2>
      <ul>
        {TEST_LOGINS.map(({ email, role }) => (
          <li key={email}>
            <code>{email}</code> {role}
          </li>
        ))}
      </ul>
      <h2>Phone position</h2>
      <PositionPicker />
      <h2>Mail inbox</h2>
      {messages.length === 0 && <p>Ask for a code in the app and it appears here.</p>}
      <ul>
        {messages.map(({ recipient, code, receivedAt }) => (
          <li key={recipient + receivedAt}>
            {recipient} <code>{code}</code>
          </li>
        ))}
      </ul>
    </>
  );
}

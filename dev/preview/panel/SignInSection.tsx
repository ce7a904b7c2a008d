import { QueryClient, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { PROXY_URL } from '../adapters/proxy';
import { List, Section } from './Section';

const TEST_LOGINS = [
  { email: 'maya@example.com', description: 'Pro, with history' },
  { email: 'sam@example.com', description: 'Free, same squads' },
  { email: 'rookie@example.com', description: 'No data' },
];

const MAX_CODE_COUNT = 3;
const POLL_INTERVAL_MS = 1500;

const queryClient = new QueryClient();

async function fetchSignInCodes(): Promise<{ email: string; code: string }[]> {
  const response = await fetch(`${PROXY_URL}/dev/mail`);
  const { items } = (await response.json()) as { items: { to: string; subject: string }[] };
  const signInCodes = items.flatMap(mail => {
    const code = /\b\d{6}\b/.exec(mail.subject)?.[0];
    return code ? [{ email: mail.to, code }] : [];
  });
  return signInCodes.slice(0, MAX_CODE_COUNT);
}

export function SignInSection(): ReactElement {
  const { data: signInCodes = [], isError } = useQuery(
    { queryKey: ['signInCodes'], queryFn: fetchSignInCodes, refetchInterval: POLL_INTERVAL_MS, retry: false },
    queryClient,
  );

  return (
    <>
      <Section title="Test logins">
        <ul>
          {TEST_LOGINS.map(({ email, description }) => (
            <li key={email} className="panel-row">
              <span className="panel-selectable">{email}</span>
              <small>{description}</small>
            </li>
          ))}
        </ul>
      </Section>
      <Section title="Sign-in codes">
        <List emptyText={isError ? 'The server is not answering.' : 'Ask for a code in the app and it appears here.'}>
          {signInCodes.map(({ email, code }) => (
            <li key={email + code} className="panel-row">
              <small>{email}</small>
              <code className="panel-selectable">{code}</code>
            </li>
          ))}
        </List>
      </Section>
    </>
  );
}

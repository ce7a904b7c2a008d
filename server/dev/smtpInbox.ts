import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer, type SMTPServerDataStream, type SMTPServerSession } from 'smtp-server';
import type { Mail } from '../src/lib/mailer.ts';

export interface SmtpInbox {
  smtpUrl: string;
  /** Newest first. */
  mails: Mail[];
  close(): Promise<void>;
}

/**
 * Starts an SMTP server on a free loopback port that keeps every mail in memory.
 * It awaits `onMail` before it acknowledges a mail.
 */
export async function startSmtpInbox(onMail?: (mail: Mail) => unknown): Promise<SmtpInbox> {
  const mails: Mail[] = [];

  async function storeMail(stream: SMTPServerDataStream, { envelope }: SMTPServerSession): Promise<void> {
    const { subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
    for (const recipient of envelope.rcptTo) {
      const mail = { to: recipient.address, subject, text };
      mails.unshift(mail);
      await onMail?.(mail);
    }
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      storeMail(stream, session).then(() => callback(), callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mails,
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}

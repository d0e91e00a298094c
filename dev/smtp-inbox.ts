import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import type { Mail } from '../server/src/adapters/mailer';

const SIGN_IN_CODE = /\b\d{6}\b/;

export interface ReceivedMail extends Mail {
  code: string | undefined;
}

export interface SmtpInbox {
  url: string;
  mails: ReceivedMail[];
  /** Returns the code in the latest mail to `address`. */
  getLatestCode(address: string): string;
  stop(): Promise<void>;
}

/** Starts an SMTP server on a free loopback port. It keeps every mail and delivers none. */
export async function startSmtpInbox(onMail?: (mail: ReceivedMail) => void): Promise<SmtpInbox> {
  const mails: ReceivedMail[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, callback) {
      const { subject = '', text = '', html } = await simpleParser(stream);
      for (const { address } of session.envelope.rcptTo) {
        const mail = { to: address, subject, text, html: html || '', code: text.match(SIGN_IN_CODE)?.[0] };
        mails.push(mail);
        onMail?.(mail);
      }
      callback();
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mails,
    getLatestCode(address) {
      const code = mails.findLast((mail) => mail.to === address)?.code;
      if (!code) throw new Error(`No mail with a code was sent to ${address}`);
      return code;
    },
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}

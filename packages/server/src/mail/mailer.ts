import { createTransport, type SendMailOptions } from 'nodemailer';

export interface Mailer {
  /** Gives the recipients that the mail server refused. It throws if it took the mail for none. */
  send(message: SendMailOptions): Promise<string[]>;
  /** Connects and signs in, and sends nothing. */
  verify(): Promise<unknown>;
}

const TIMEOUT_MS = 30_000;

export function smtpMailer(url: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    send: async (message) => (await transport.sendMail(message)).rejected.map(String),
    verify: () => transport.verify(),
  };
}

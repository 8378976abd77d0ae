import type { AddressInfo } from 'node:net';
import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface Mailbox {
  url: string;
  /** Set to an SMTP code, such as 451 or 550, to refuse mail with it. */
  refuseWith: number | null;
  sentTo(address: string): ParsedMail[];
  stop(): Promise<void>;
}

/** A real SMTP server on loopback that keeps what it gets. */
export async function startMailbox(): Promise<Mailbox> {
  const received: { recipients: string[]; mail: ParsedMail }[] = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, { envelope }, done) {
      const mail = await simpleParser(stream).catch(done);
      if (!mail) return;
      if (mailbox.refuseWith)
        return done(Object.assign(new Error('Not now'), { responseCode: mailbox.refuseWith }));
      received.push({ recipients: envelope.rcptTo.map(({ address }) => address), mail });
      done();
    },
  });
  server.on('error', () => {});
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const mailbox: Mailbox = {
    url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    refuseWith: null,
    sentTo: (address) =>
      received.filter(({ recipients }) => recipients.includes(address)).map(({ mail }) => mail),
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
  return mailbox;
}

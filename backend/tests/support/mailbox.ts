import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that asks for a password and keeps what it is sent. */
export async function startMailbox() {
  const messages: { to: string[]; source: string }[] = [];
  const state = { refusingWith: 0 };
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) =>
      password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
    onRcptTo: (_address, _session, done) =>
      done(
        state.refusingWith
          ? Object.assign(new Error('Refused'), { responseCode: state.refusingWith })
          : null,
      ),
    async onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address);
      messages.push({ to, source: await text(stream) });
      done();
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://mailer:p%40ss@127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    messages,
    state,
    latestCode: (email: string) =>
      /code is (\d{6})/.exec(messages.findLast(({ to }) => to.includes(email))!.source)![1],
    close: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';
import { freePort } from '../../support/postgres';

/** A real SMTP server on loopback that can go down and come back. It refuses addresses that start with "unknown". */
export async function startMailServer() {
  const port = await freePort();
  const received: { to: string; subject: string }[] = [];
  let server: SMTPServer | undefined;

  async function start() {
    server = new SMTPServer({
      authOptional: true,
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onRcptTo: ({ address }, _session, done) =>
        done(address.startsWith('unknown') ? new Error(`No mailbox ${address}`) : null),
      onData(stream, { envelope }, done) {
        simpleParser(stream).then(({ subject }) => {
          received.push({ to: envelope.rcptTo[0]!.address, subject: subject! });
          done();
        }, done);
      },
    });
    // A server process that is killed resets its connections.
    server.on('error', () => undefined);
    await new Promise<void>((resolve) => server!.listen(port, '127.0.0.1', resolve));
  }

  const stop = () => new Promise<void>((resolve) => server!.close(resolve));
  await start();
  onTestFinished(stop);
  return {
    url: `smtp://127.0.0.1:${port}`,
    start,
    stop,
    subjectsTo: (email: string) => received.filter(({ to }) => to === email).map(({ subject }) => subject),
  };
}

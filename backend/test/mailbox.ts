import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that keeps what it receives. */
export async function openMailbox() {
  const messages = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, done) {
      messages.push({ to: session.envelope.rcptTo[0].address, text: (await stream.toArray()).join('') });
      done();
    },
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  return {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    messages,
    codeFor: (email) => /code is (\d{6})/.exec(messages.findLast(({ to }) => to === email)?.text ?? '')?.[1],
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}

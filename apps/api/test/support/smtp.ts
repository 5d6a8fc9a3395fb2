import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. Set `down` to make it turn connections away. */
export async function startSmtp() {
  const inbox: { to: string; subject: string; text: string; html: string | false }[] = [];
  const smtp = {
    url: '',
    down: false,
    turnedAway: 0,
    mailTo: (address: string) => inbox.filter(({ to }) => to === address),
    stop: () => new Promise((stopped) => server.close(stopped)),
  };
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect(_, done) {
      if (smtp.down) smtp.turnedAway++;
      done(smtp.down ? new Error('Down for maintenance') : undefined);
    },
    async onData(stream, session, done) {
      const { subject, text, html } = await simpleParser(stream);
      for (const { address } of session.envelope.rcptTo)
        inbox.push({ to: address, subject, text, html });
      done();
    },
  });
  server.on('error', () => undefined);
  await new Promise((listening) => server.listen(0, '127.0.0.1', listening));
  smtp.url = `smtp://127.0.0.1:${server.server.address().port}`;
  return smtp;
}

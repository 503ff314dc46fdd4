import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { after } from 'node:test';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/**
 * A mail server on this machine, until the test file ends. `to(address)` gives what has arrived, and `onMail` may be
 * set to hold up a mail or, by throwing, to refuse it.
 */
export async function startMailServer() {
  const mails = [];
  const post = { mails, to: (address) => mails.filter(({ recipients }) => recipients.includes(address)) };

  async function receive(stream, { rcptTo }) {
    const mail = await PostalMime.parse(await buffer(stream));
    await post.onMail?.();
    mails.push({ ...mail, recipients: rcptTo.map(({ address }) => address) });
  }
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onData: (stream, { envelope }, done) => receive(stream, envelope).then(() => done(), done),
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  after(() => new Promise((closed) => smtp.close(closed)));

  const codeFor = (address) => post.to(address).at(-1).text.match(/\d{6}/)[0];
  return Object.assign(post, { url: `smtp://127.0.0.1:${smtp.server.address().port}`, codeFor });
}

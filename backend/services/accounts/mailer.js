import { createTransport } from 'nodemailer';
import { Refusal } from '../../../domain/refusal.js';
import { APP_NAME, CODE_MINUTES } from '../../../domain/signIn.js';
import { logger } from '../../logger.js';

// The app stops waiting after 20 seconds, and should hear of a silent mail server before that.
const TIMEOUTS = { dnsTimeout: 4000, connectionTimeout: 5000, greetingTimeout: 8000, socketTimeout: 10_000 };

const consoleMailer = {
  delivery: 'console',
  sendCode: (email, code) => console.log(`Sign-in code for ${email}: ${code}`),
};

function smtpMailer({ smtpUrl, mailFrom, publicUrl }) {
  const from = { name: APP_NAME, address: mailFrom ?? `no-reply@${new URL(publicUrl ?? smtpUrl).hostname}` };
  const transport = createTransport({ url: smtpUrl, ...TIMEOUTS }, { from });

  // Plain text only, so that a company's name can never become markup.
  async function send(address, subject, paragraphs) {
    try {
      await transport.sendMail({ to: { address }, subject, text: paragraphs.join('\n\n') });
    } catch ({ code, command, responseCode }) {
      logger.warn({ code, command, responseCode }, 'A mail could not be sent');
      throw new Refusal(
        503,
        'mail_failed',
        'The mail could not be sent. Check the address and try again, or tell whoever runs the server.',
      );
    }
  }

  return {
    delivery: 'mail',
    sendCode: (email, code) =>
      send(email, `Your sign-in code for ${APP_NAME}`, [
        `Your sign-in code is ${code}`,
        `It works once, within ${CODE_MINUTES} minutes. If you did not ask for it, ignore this mail.`,
      ]),
    sendInvitation: ({ email, role }, company, inviter) =>
      send(email, `Join ${company.name} on ${APP_NAME}`, [
        `${inviter.email} has invited you to “${company.name.replace(/\s+/g, ' ')}”, with the ${role} role.`,
        `Open ${publicUrl ?? APP_NAME} and sign in as ${email}.`,
      ]),
  };
}

/** `delivery` tells the app where people will find their code: in their `mail`, or on the server's `console`. */
export const createMailer = (settings) => (settings.smtpUrl ? smtpMailer(settings) : consoleMailer);

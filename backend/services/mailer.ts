import type { Config } from '../core/config';
import { CodedError } from '../core/errors';

export interface Mailer {
  /** Rejects with `bad_request` if the address is at fault, and otherwise with `busy`. */
  sendSignInCode(email: string, code: string, validMinutes: number): Promise<void>;
}

const SMTP_TIMEOUT_MS = 15_000;
/** What a mail server answers to a recipient that is malformed or has no mailbox. */
const BAD_ADDRESS_REPLIES = [501, 550, 551, 553];

function toRefusal(cause: { command?: string; responseCode?: number }): CodedError {
  if (cause.command === 'RCPT TO' && BAD_ADDRESS_REPLIES.includes(cause.responseCode ?? 0)) {
    return new CodedError('bad_request', 'Mail cannot be delivered there. Check the address.');
  }
  const message = 'The code could not be sent because of a fault on our side. Try again soon.';
  return new CodedError('busy', message, { retryAfterSec: 30, cause });
}

/** Without mail settings, which only development allows, codes are printed. */
export async function createMailer(mail: Config['mail']): Promise<Mailer> {
  if (!mail) {
    return {
      sendSignInCode: async (email, code) => console.log(`Sign-in code for ${email}: ${code}`),
    };
  }
  const { createTransport } = await import('nodemailer');
  const transport = createTransport({
    url: mail.smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendSignInCode(email, code, validMinutes) {
      await transport
        .sendMail({
          from: mail.from,
          to: { name: '', address: email },
          subject: 'Your Key & Tempo sign-in code',
          text:
            `Your sign-in code is ${code}\n\n` +
            `It works once, for the next ${validMinutes} minutes.\n` +
            'If you did not ask for it, ignore this message.\n',
        })
        .catch((error) => Promise.reject(toRefusal(error)));
    },
  };
}

import type { Config } from '../core/config';

export interface Mailer {
  sendSignInCode(email: string, code: string, validMinutes: number): Promise<void>;
}

const SMTP_TIMEOUT_MS = 15_000;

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
      await transport.sendMail({
        from: mail.from,
        to: { name: '', address: email },
        subject: 'Your Key & Tempo sign-in code',
        text:
          `Your sign-in code is ${code}\n\n` +
          `It works once, for the next ${validMinutes} minutes.\n` +
          'If you did not ask for it, ignore this message.\n',
      });
    },
  };
}

import { createTransport } from 'nodemailer';

export interface MailSettings {
  host: string;
  port: number;
  user: string;
  password: string;
  from: string;
}

const IMPLICIT_TLS_PORT = 465;
const SMTP_TIMEOUT_MS = 10_000;

/** TLS is required unless the server is 127.0.0.1, where the message crosses no network. */
export async function mailCode(
  { host, port, user, password, from }: MailSettings,
  address: string,
  code: string,
): Promise<void> {
  await createTransport({
    host,
    port,
    secure: port === IMPLICIT_TLS_PORT,
    requireTLS: host !== '127.0.0.1',
    auth: { user, pass: password },
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  }).sendMail({
    from,
    to: address,
    subject: `${code} is your Milepenny code`,
    text: [
      `Your Milepenny sign-in code is ${code}.`,
      'It works once, for 10 minutes. Never share it.',
      'If you did not ask for it, you can ignore this email.',
    ].join('\n\n'),
  });
}

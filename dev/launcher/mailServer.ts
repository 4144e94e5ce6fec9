import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

import { LOOPBACK_HOST } from '../emulatorProject';

export const MAIL_PORT = 2525;

export interface LocalServer {
  close(): Promise<void>;
}

/** Accepts any login, delivers nothing, and reports the sign-in code of each message. */
export async function startMailServer(onCode: (address: string, code: string) => void): Promise<LocalServer> {
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ username }, _session, accept) => accept(null, { user: username }),
    async onData(stream, { envelope }, accept) {
      const code = /^Subject: (\d{6})/m.exec(await text(stream))?.[1];
      if (code) envelope.rcptTo.forEach(({ address }) => onCode(address, code));
      accept();
    },
  });
  await new Promise<void>((resolve, reject) =>
    server.on('error', reject).listen(MAIL_PORT, LOOPBACK_HOST, resolve),
  );
  return { close: () => new Promise((resolve) => server.close(resolve)) };
}

import { LOOPBACK_HOST } from '../emulatorProject';
import { MAIL_PORT } from './mailServer';
import { MODEL_PORT } from './modelServer';

// The Functions emulator needs a value for every setting: it prompts for a missing parameter, and asks Google's
// Secret Manager for a missing secret.

export const FUNCTION_PARAMETERS = {
  SMTP_HOST: LOOPBACK_HOST,
  SMTP_PORT: MAIL_PORT,
  SMTP_USER: 'development',
  MAIL_FROM: 'codes@milepenny.test',
  SUGGESTION_URL: `http://${LOOPBACK_HOST}:${MODEL_PORT}/v1/chat/completions`,
  SUGGESTION_MODEL: 'stand-in',
};

export const FUNCTION_SECRETS = {
  HASH_KEY: 'development',
  SMTP_PASSWORD: 'development',
  SUGGESTION_API_KEY: 'development',
};

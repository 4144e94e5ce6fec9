// The operator's settings (docs/deployment.md).
import { defineInt, defineSecret, defineString } from 'firebase-functions/params';

export const HASH_KEY = defineSecret('HASH_KEY');

export const SMTP_HOST = defineString('SMTP_HOST');
export const SMTP_PORT = defineInt('SMTP_PORT');
export const SMTP_USER = defineString('SMTP_USER');
export const SMTP_PASSWORD = defineSecret('SMTP_PASSWORD');
export const MAIL_FROM = defineString('MAIL_FROM');

export const SUGGESTION_URL = defineString('SUGGESTION_URL', { default: '' });
export const SUGGESTION_MODEL = defineString('SUGGESTION_MODEL', { default: '' });
export const SUGGESTION_API_KEY = defineSecret('SUGGESTION_API_KEY');

const CAPTURE_ACTIONS = ['voice', 'scan', 'trip', 'expense', 'income'] as const;

export type CaptureAction = (typeof CAPTURE_ACTIONS)[number];

export interface CaptureLink {
  action: CaptureAction;
  /** A phrase to parse in place of a recording. Only a voice link has one. */
  text?: string;
}

const APP_URL_PATTERN = /^milepenny:\/*(?<path>[^?#]*)(?:\?(?<query>[^#]*))?/i;
const TEXT_PREFIX = 'text=';

/** Returns the first `text` parameter, '' if there is none, or null if its percent-encoding is invalid. */
function decodeText(query: string): string | null {
  const parameter = query.split('&').find((pair) => pair.startsWith(TEXT_PREFIX)) ?? TEXT_PREFIX;
  try {
    return decodeURIComponent(parameter.slice(TEXT_PREFIX.length).replace(/\+/g, ' ')).trim();
  } catch {
    return null;
  }
}

/**
 * Parses `milepenny://capture/ACTION`. Returns 'malformed' for any other path of that scheme, and null for a URL
 * that names no screen: the bare scheme, or another scheme such as the development client's.
 */
export function parseCaptureLink(url: string): CaptureLink | 'malformed' | null {
  const { path, query = '' } = APP_URL_PATTERN.exec(url)?.groups ?? {};
  if (!path) return null;
  const normalizedPath = path.toLowerCase().replace(/\/$/, '');
  const action = CAPTURE_ACTIONS.find((name) => normalizedPath === `capture/${name}`);
  const text = action === 'voice' ? decodeText(query) : '';
  if (!action || text === null) return 'malformed';
  return text ? { action, text } : { action };
}

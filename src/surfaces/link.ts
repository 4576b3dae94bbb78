/** The one link by which the app is opened from outside: `linnet://create`, or `linnet://create/WAY`. */

export const WAYS = ['type', 'hum', 'photo', 'capture'] as const;

export type Way = (typeof WAYS)[number];

/** Anyone can send a link, so it carries no data, and whatever follows a `?` or `#` is ignored. */
export function readLink(url: string): Way | undefined {
  const match = /^linnet:\/\/create(?:\/([a-z]+))?\/?(?:[?#]|$)/i.exec(
    url.trim(),
  );
  const named = match && (match[1] ?? 'type').toLowerCase();
  return WAYS.find(way => way === named);
}

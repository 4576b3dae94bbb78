/** What ships in the app, and under which licence. `scripts/notices.mjs` gathers it. */

export type Part = {
  name: string;
  /** What the app uses it for. A library has none. */
  use?: string;
  licence: string;
  /** Places in `texts`, since many parts share a text. */
  texts: number[];
};

export type Notices = {
  sections: { title: string; data: Part[] }[];
  texts: string[];
};

export async function loadNotices(): Promise<Notices> {
  return (await import('../../licenses/notices.json')).default;
}

/** Licences come wrapped for a terminal, and a phone must wrap them anew. Rules of dashes are dropped. */
export function paragraphsOf(text: string): string[] {
  return text
    .replace(/^[ \t]*[-=*_]{4,}[ \t]*$/gm, '')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '))
    .filter(Boolean);
}

/** Shares systems out among pages, and wraps a title. Lengths are in points, down from the top of the page. */
import { sum } from '../../arithmetic';

/** A4. The margins also keep everything on a sheet of US Letter. */
export const PAGE = {
  width: 595.28,
  height: 841.89,
  side: 48,
  top: 60,
  bottom: 776,
  footer: 806,
};
const GAP = { least: 12, usual: 20, most: 34 };

/** The top of each system, page by page. The first page starts at `firstTop`, under the title. */
export function paginate(heights: number[], firstTop: number): number[][] {
  const topOf = (page: number): number => (page === 0 ? firstTop : PAGE.top);
  const pages: number[][] = [[]];
  for (const height of heights) {
    const page = pages[pages.length - 1];
    if (
      topOf(pages.length - 1) + sum(page) + page.length * GAP.least + height <=
      PAGE.bottom
    ) {
      page.push(height);
    } else {
      pages.push([height]);
    }
  }
  if (pages.length > 1 && pages[pages.length - 1].length === 1) {
    pages[pages.length - 1].unshift(pages[pages.length - 2].pop()!);
  }

  return pages.map((page, nth) => {
    const spare = PAGE.bottom - topOf(nth) - sum(page);
    const widest = nth === pages.length - 1 ? GAP.usual : GAP.most;
    const gap = Math.min(widest, spare / Math.max(1, page.length - 1));
    return page.map((_, at) => topOf(nth) + sum(page.slice(0, at)) + at * gap);
  });
}

/** Lines break at spaces, and between the characters of Chinese and Japanese. */
export function wrap(text: string, fits: (line: string) => boolean): string[] {
  const lines: string[] = [];
  for (const word of text.match(
    /[\u3040-\u9fff][^ \u3040-\u9fff]* ?|[^ \u3040-\u9fff]+ ?/g,
  ) ?? []) {
    if (lines.length > 0 && fits((lines[lines.length - 1] + word).trim())) {
      lines[lines.length - 1] += word;
    } else {
      lines.push(word);
    }
  }
  return lines.map(line => line.trim());
}

/**
 * A dictionary as one string of sorted "key value" lines, searched by bisection. Loading it builds
 * nothing, where an object would make a key for every word.
 */

/** The first line that does not sort before `key`, or nothing past the last. */
function lineFrom(lines: string, key: string): string {
  let low = 0;
  let high = lines.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const start = lines.lastIndexOf('\n', middle - 1) + 1;
    const end = lines.indexOf('\n', start);
    if (lines.slice(start, end) < key) {
      low = end + 1;
    } else {
      high = start;
    }
  }
  return lines.slice(low, lines.indexOf('\n', low));
}

export function valueOf(lines: string, key: string): string | undefined {
  const line = lineFrom(lines, key);
  return line.startsWith(`${key} `) ? line.slice(key.length + 1) : undefined;
}

/** Every entry whose key stands in `text` at `from`, shortest first. */
export function entriesAt(
  lines: string,
  text: string,
  from: number,
): { to: number; value: string }[] {
  const entries = [];
  for (let to = from + 1; to <= text.length; to++) {
    const key = text.slice(from, to);
    const line = lineFrom(lines, key);
    if (!line.startsWith(key)) {
      break;
    }
    if (line[key.length] === ' ') {
      entries.push({ to, value: line.slice(key.length + 1) });
    }
  }
  return entries;
}

/** The ways in which a stored file goes bad. */
import fs from 'node:fs';

export const DAMAGES = {
  missing: (file: string) => fs.rmSync(file),
  truncated: (file: string) =>
    fs.truncateSync(file, Math.floor(fs.statSync(file).size / 2)),
  /** Overwrites the middle third, and keeps the size. */
  corrupted(file: string) {
    const bytes = fs.readFileSync(file);
    const third = Math.floor(bytes.length / 3);
    fs.writeFileSync(file, bytes.fill('?', third, 2 * third));
  },
};

/** Fills a library with copies of one real song, for tests and benchmarks that need many. */
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { openDatabase } from '../desktop/database';
import type { Score } from '../src/music/score/score';
import type { Statement } from '../src/platform/database';
import { getSongDirectory } from '../src/storage/directories';
import { insertSong, openLibrary } from '../src/storage/library';
import type { Song, WholeSong } from '../src/storage/records';
import { migrate } from '../src/storage/schema';

/** How a copy differs. Its `lines` are for searching: the notes and the audio stay the original's. */
export type Copy = Partial<Song> & { lines?: string[] };

function withLines(score: Score, texts: string[]): Score {
  const count = score.sections.flatMap(({ lines }) => lines).length;
  const size = Math.ceil(texts.length / count);
  const left = [...texts];
  return {
    ...score,
    sections: score.sections.map(section => ({
      ...section,
      lines: section.lines.map(line => ({
        ...line,
        text: left.splice(0, size).join(' '),
      })),
    })),
  };
}

/** Copies the newest song of the library at `from`. The last copy is the newest, and copies that share a `groupId` are versions. */
export async function copySongs(
  from: string,
  home: string,
  copies: Copy[],
): Promise<WholeSong[]> {
  const library = openLibrary(openDatabase(from));
  const original = await library.getSong((await library.listSongs())[0].id);
  const songs = copies.map(({ lines, ...copy }, index): WholeSong => {
    const { id = randomUUID(), groupId = id, title = original.title } = copy;
    fs.mkdirSync(path.join(home, getSongDirectory(id)), { recursive: true });
    const link = (file: string): string => {
      const linked = `${getSongDirectory(id)}/${path.basename(file)}`;
      fs.linkSync(path.join(from, file), path.join(home, linked));
      return linked;
    };
    const score = { ...original.score, title };
    return {
      ...original,
      id,
      groupId,
      sourceId: groupId,
      audioPath: link(original.audioPath),
      coverPath: link(original.coverPath),
      createdAt: Date.now() - copies.length + index,
      score: lines ? withLines(score, lines) : score,
      ...copy,
    };
  });
  const database = openDatabase(home);
  await migrate(database);
  await database.write(
    songs.flatMap((song): Statement[] => [
      [
        "INSERT OR IGNORE INTO sources (id, kind) VALUES (?, 'text')",
        [song.sourceId],
      ],
      ...insertSong(song),
    ]),
  );
  return songs;
}

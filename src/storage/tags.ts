/** The repository of tags. A tag is on every version of a song, and lasts as long as some song has it. */
import pLimit from 'p-limit';
import { v4 as uuid } from 'uuid';
import type { Database, Statement } from '../platform/database';
import { checkedName, compareNames, isSameName } from './names';
import type { Tag } from './records';

export interface Tags {
  /** In alphabetical order. */
  list(): Promise<Tag[]>;
  namesOn(songId: string): Promise<string[]>;
  /** A name that differs from a tag's only in case or spacing means that tag. */
  add(groupId: string, name: string): Promise<void>;
  remove(groupId: string, name: string): Promise<void>;
}

export const DROP_UNUSED_TAGS: Statement = [
  'DELETE FROM tags WHERE NOT EXISTS (SELECT 1 FROM songTags WHERE tagId = id)',
];

export function openTags(database: Database): Tags {
  const inTurn = pLimit(1);
  const list = async (): Promise<Tag[]> =>
    (await database.select<Tag>('SELECT * FROM tags')).sort((one, other) =>
      compareNames(one.name, other.name),
    );

  async function add(groupId: string, typed: string): Promise<void> {
    const name = checkedName('tag', typed);
    const id =
      (await list()).find(tag => isSameName(tag.name, name))?.id ?? uuid();
    await database.write([
      ['INSERT OR IGNORE INTO tags VALUES (?, ?)', [id, name]],
      [
        'INSERT OR IGNORE INTO songTags SELECT id, ? FROM songs WHERE groupId = ?',
        [id, groupId],
      ],
    ]);
  }

  return {
    list,
    namesOn: async songId =>
      (
        await database.select<Tag>(
          'SELECT tags.* FROM songTags JOIN tags ON id = tagId WHERE songId = ?',
          [songId],
        )
      ).map(({ name }) => name),
    add: (groupId, name) => inTurn(add, groupId, name),
    remove: (groupId, name) =>
      database.write([
        [
          `DELETE FROM songTags WHERE tagId = (SELECT id FROM tags WHERE name = ?)
          AND songId IN (SELECT id FROM songs WHERE groupId = ?)`,
          [name, groupId],
        ],
        DROP_UNUSED_TAGS,
      ]),
  };
}

/** The repository of what the app learns. Each statement carries its signal's switch, so none can slip past it. */
import type { Database, Statement } from '../platform/database';

export const SIGNAL_KINDS = ['style', 'sound', 'format', 'listen'] as const;
export type SignalKind = (typeof SIGNAL_KINDS)[number];

/** The choices that are counted, and the signal that each belongs to. */
const SIGNAL_OF = {
  style: 'style',
  mood: 'sound',
  singer: 'sound',
  quality: 'sound',
  format: 'format',
} as const;
export type Field = keyof typeof SIGNAL_OF;
const FIELDS = Object.keys(SIGNAL_OF) as Field[];

export function fieldsOf(kind: SignalKind): Field[] {
  return FIELDS.filter(field => SIGNAL_OF[field] === kind);
}

/** A signal that is off is read as having learned nothing. */
export type Learned = {
  off: SignalKind[];
  /** The most used first, and of those the latest. */
  choices: { field: Field; value: string }[];
};

/** A song and a time name one listen. */
export type Listen = { songId: string; at: number; secondsPlayed: number };

export interface Signals {
  read(): Promise<Learned>;
  countListens(): Promise<number>;
  setEnabled(kind: SignalKind, enabled: boolean): Promise<void>;
  noteChoices(choices: Record<Field, string>): Promise<void>;
  addListen(listen: Listen): Promise<void>;
  /** Does nothing if the listen has been forgotten meanwhile. */
  lengthenListen(listen: Listen): Promise<void>;
  /** Works whether the signal is on or off. */
  forget(kind: SignalKind): Promise<void>;
}

/** An SQL expression that is 1 while the signal is switched on, and else 0. */
export function signalIsOn(kind: SignalKind): string {
  return `(NOT EXISTS (SELECT 1 FROM signals WHERE kind = '${kind}' AND NOT enabled))`;
}

const LISTENING = signalIsOn('listen');
const READABLE_CHOICES = FIELDS.map(
  field => `field = '${field}' AND ${signalIsOn(SIGNAL_OF[field])}`,
).join(' OR ');

export function openSignals(database: Database): Signals {
  return {
    async read() {
      const off = await database.select<{ kind: SignalKind }>(
        'SELECT kind FROM signals WHERE NOT enabled',
      );
      return {
        off: off.map(({ kind }) => kind),
        choices: await database.select(
          `SELECT field, value FROM choices WHERE ${READABLE_CHOICES} ORDER BY count DESC, lastAt DESC`,
        ),
      };
    },
    async countListens() {
      const [{ count }] = await database.select<{ count: number }>(
        `SELECT count(*) AS count FROM listens WHERE ${LISTENING}`,
      );
      return count;
    },
    setEnabled: (kind, enabled) =>
      database.write([
        [
          'INSERT OR REPLACE INTO signals VALUES (?, ?, ?)',
          [kind, Number(enabled), Date.now()],
        ],
      ]),
    noteChoices: choices =>
      database.write(
        FIELDS.map((field): Statement => [
          `INSERT INTO choices SELECT ?, ?, 1, ? WHERE ${signalIsOn(SIGNAL_OF[field])}
            ON CONFLICT DO UPDATE SET count = count + 1, lastAt = excluded.lastAt`,
          [field, choices[field], Date.now()],
        ]),
      ),
    addListen: ({ songId, at, secondsPlayed }) =>
      database.write([
        [
          `INSERT INTO listens SELECT id, ?, ? FROM songs WHERE id = ? AND ${LISTENING}`,
          [at, secondsPlayed, songId],
        ],
        [
          `UPDATE songs SET playCount = playCount + 1 WHERE id = ? AND ${LISTENING}`,
          [songId],
        ],
      ]),
    lengthenListen: ({ songId, at, secondsPlayed }) =>
      database.write([
        [
          `UPDATE listens SET secondsPlayed = ? WHERE songId = ? AND at = ? AND ${LISTENING}`,
          [secondsPlayed, songId, at],
        ],
      ]),
    forget: kind =>
      database.write(
        kind === 'listen'
          ? [
              ['DELETE FROM listens'],
              ['UPDATE songs SET playCount = 0 WHERE playCount > 0'],
            ]
          : fieldsOf(kind).map((field): Statement => [
              'DELETE FROM choices WHERE field = ?',
              [field],
            ]),
      ),
  };
}

/** The steps that make an order's song. A job runs them alike for an original and for a version. */
import { isInstrumental } from '../music/score/instrumental';
import { keyName } from '../music/score/key';
import type { Score } from '../music/score/score';
import { getVersionQuality } from '../music/versions/change';
import type { Library } from '../storage/library';
import { isVersion } from '../storage/orders';
import type {
  Job,
  Song,
  SongOrder,
  VersionOrder,
  WholeSong,
} from '../storage/records';
import {
  checkOrder,
  recordSong,
  writeScore,
  type Destination,
  type Recording,
  type Studio,
} from './makeSong';
import { recordVersion, rewriteScore } from './makeVersion';
import type { Watcher } from './progress';
import { requireSounds } from './render';
import { requireSpaceForSong } from './space';

export type Production = {
  /** Throws the first thing that stands in the order's way. Gives the Score, if it took writing that to tell. */
  check(): Promise<Score | undefined>;
  writeScore(): Promise<Score>;
  record(score: Score, to: Destination, watcher: Watcher): Promise<WholeSong>;
};

/** What a song's record holds beyond its recording. */
type Lineage = Pick<
  Song,
  | 'id'
  | 'groupId'
  | 'sourceId'
  | 'parentId'
  | 'versionKind'
  | 'editedLine'
  | 'redoFromSec'
  | 'hearted'
>;

function songRecord(recording: Recording, lineage: Lineage): WholeSong {
  const { score } = recording;
  const { title, styleId, mood, language, tempo, durationSec, format } = score;
  return {
    ...recording,
    ...lineage,
    title,
    styleId,
    mood,
    language,
    key: keyName(score.key),
    tempo,
    durationSec,
    format,
    formatAnswer: score.answer,
    instrumental: isInstrumental(score),
    audioCodec: 'flac',
    playCount: 0,
    createdAt: Date.now(),
  };
}

function original(studio: Studio, id: string, order: SongOrder): Production {
  return {
    check: () => checkOrder(studio, order).then(() => undefined),
    writeScore: () => writeScore(order),
    record: async (...take) =>
      songRecord(await recordSong(studio, order, ...take), {
        id,
        groupId: id,
        sourceId: id,
        parentId: null,
        versionKind: 'original',
        editedLine: null,
        redoFromSec: null,
        hearted: false,
      }),
  };
}

function version(
  studio: Studio,
  id: string,
  { change }: VersionOrder,
  song: WholeSong,
): Production {
  const parent = { ...song, gains: song.master.gains };
  return {
    async check() {
      await requireSounds(
        studio.engine,
        getVersionQuality(parent.quality, change),
      );
      const score = await rewriteScore(parent.score, change);
      await requireSpaceForSong(studio.files, score.durationSec);
      return score;
    },
    writeScore: () => rewriteScore(parent.score, change),
    // The song may have been renamed since the Score was written.
    record: async (score, ...rest) =>
      songRecord(
        await recordVersion(
          studio,
          { parent, change },
          { ...score, title: song.title },
          ...rest,
        ),
        {
          id,
          groupId: parent.groupId,
          sourceId: parent.sourceId,
          parentId: parent.id,
          versionKind: change.kind,
          editedLine: change.kind === 'lineEdit' ? change.line : null,
          redoFromSec: change.kind === 'redoFrom' ? change.fromSec : null,
          hearted: parent.hearted,
        },
      ),
  };
}

export async function productionOf(
  studio: Studio,
  library: Library,
  { songId, order }: Pick<Job, 'songId' | 'order'>,
): Promise<Production> {
  return isVersion(order)
    ? version(studio, songId, order, await library.getSong(order.parentId))
    : original(studio, songId, order);
}

/**
 * The singer: turns each line of a Score into a clip for the engine. A clip depends on no other
 * line, so a repeated line is sung once and an edit leaves the others as they were.
 */
import { deriveSeed } from '../random';
import type { Placed } from '../score/placed';
import type { Quality } from '../score/proposal';
import type { Line, Score, Section } from '../score/score';
import { secondsAt } from '../score/time';
import { findStyle } from '../styles/catalogue';
import type { VocalManner } from '../styles/style';
import type { Work } from '../work';
import { backingOf, CHOIRS, type Choir } from './backing';
import { takeOf, type Delivery } from './expression';
import { breathsBefore, phrasesOf, roundTo, timeNotes } from './phrasing';
import { dried, rap } from './rap';
import type { VocalClip } from './vocalClip';
import { findVoice } from './voices';

/** Room for a breath and the opening consonants. */
const LEAD_IN_SEC = 0.34;
const ROOM_SEC = { driest: 1.1, wettest: 2.4 };
const TAIL_BEYOND_ROOM_SEC = 0.6;
const ECHO_BEATS = [1, 0.75, 0.5, 0.25];
const LONGEST_ECHO_SEC = 0.42;
const BREATH_DB = { quietest: -31, loudest: -23 };

function spaceOf(
  { reverb, echo }: VocalManner,
  tempo: number,
): VocalClip['space'] {
  const echoes = ECHO_BEATS.map(beats => (beats * 60) / tempo);
  return {
    reverb,
    roomSec: ROOM_SEC.driest + reverb * (ROOM_SEC.wettest - ROOM_SEC.driest),
    echo,
    echoSec: echoes.find(sec => sec <= LONGEST_ECHO_SEC) ?? LONGEST_ECHO_SEC,
  };
}

function performLine(
  score: Score,
  line: Line,
  delivery: Delivery,
  choir: Choir,
): Placed<VocalClip> {
  const firstSec = secondsAt(score, line.notes[0].beat);
  const leadInSec = Math.min(LEAD_IN_SEC, firstSec);
  const notes = timeNotes(score, line, leadInSec);
  const seed = deriveSeed(
    score.seed,
    'line',
    ...notes.map(
      ({ syllable: { onset, vowel, coda }, pitchMidi }) =>
        onset + vowel + coda + pitchMidi,
    ),
  );
  const phrases = phrasesOf(notes, score.language);
  const take = takeOf(notes, delivery, seed);
  const lead = line.spoken ? rap(take, notes) : take;
  const space = spaceOf(
    line.spoken ? dried(delivery.manner) : delivery.manner,
    score.tempo,
  );
  const breathDb =
    BREATH_DB.quietest +
    lead.breathiness * (BREATH_DB.loudest - BREATH_DB.quietest);
  const endSec = notes[notes.length - 1].endSec;
  return {
    startSec: firstSec - leadInSec,
    clip: {
      network: delivery.voice.network,
      durSec: roundTo(4, endSec + space.roomSec + TAIL_BEYOND_ROOM_SEC),
      phrases,
      breaths: breathsBefore(phrases, breathDb),
      lead,
      backing: line.spoken
        ? []
        : backingOf(choir, score, notes, delivery, seed),
      space,
    },
  };
}

function choirFor(score: Score, section: Section, quality: Quality): Choir {
  if (section.kind !== 'chorus') {
    return [];
  }
  const more = score.sections.some(
    ({ kind, beat, lines }) =>
      kind === 'chorus' && beat > section.beat && lines.length > 0,
  );
  return CHOIRS[quality][more ? 'chorus' : 'lastChorus'];
}

export function* createVocalClips(
  score: Score,
  quality: Quality,
): Work<Placed<VocalClip>[]> {
  const voice = findVoice(score.voiceId);
  const manner = findStyle(score.styleId)?.vocal;
  if (!voice || !manner) {
    throw new Error(
      `Unknown voiceId "${score.voiceId}" or styleId "${score.styleId}"`,
    );
  }
  const clips: Placed<VocalClip>[] = [];
  for (const section of score.sections) {
    const delivery = { voice, manner, mood: score.mood, section: section.kind };
    const choir = choirFor(score, section, quality);
    for (const line of section.lines.filter(({ notes }) => notes.length > 0)) {
      clips.push(performLine(score, line, delivery, choir));
      yield;
    }
  }
  return clips;
}

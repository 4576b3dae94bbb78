/** A tune, in words. */
import { Midi, Scale } from 'tonal';
import type { DraftTune } from '../../create/draft';
import { i18n } from '../../i18n';
import { keyName } from '../../music/score/key';
import type { Tune } from '../../music/score/tune';
import { clockTime } from '../../ui/figures';

const SPOKEN_NOTES = 12;

export function beatsOf({ notes }: Tune): number {
  const { beat, beats } = notes[notes.length - 1];
  return beat + beats;
}

export function nameOf({ original }: DraftTune): string {
  return original
    ? original.name || i18n.t(`covers.${original.kind}.name`)
    : i18n.t('hum.source.name');
}

export function detailsOf(tune: Tune): string[] {
  return [
    i18n.t('hum.found.notes', { count: tune.notes.length }),
    keyName(tune.key),
    clockTime(Math.ceil((beatsOf(tune) * 60) / tune.tempo)),
  ];
}

/** The opening notes, spelt out for a screen reader. */
export function spokenNotes({ key, notes }: Tune): string {
  const sharps = Scale.get(keyName(key)).notes.join('').includes('#');
  return notes
    .slice(0, SPOKEN_NOTES)
    .map(({ pitchMidi }) => {
      const [letter, sign] = Midi.midiToNoteName(pitchMidi, {
        sharps,
        pitchClass: true,
      });
      return sign
        ? i18n.t(sharps ? 'hum.found.sharp' : 'hum.found.flat', { letter })
        : letter;
    })
    .join(', ');
}

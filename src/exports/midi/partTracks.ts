/** Seats parts on General MIDI's channels, each with its program and its place in the mix. */
import type { Part } from '../../music/arranger/arrangement';
import { midiText, sevenBits, type Message, type Track } from './midiFile';

const DRUM_CHANNEL = 9;
const PITCHED_CHANNELS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 10, 11, 12, 13, 14, 15];
const CONTROLLERS = { volume: 7, pan: 10, reverb: 91, chorus: 93 };
/** The volume of a part at 0 dB, which is also a channel's own. */
const USUAL_VOLUME = 100 / 127;

export type MidiPart = Omit<Part, 'instrument'>;

/** In General MIDI, level goes with the square of volume and of velocity. */
const scaleFor = (gainDb: number): number => 10 ** (gainDb / 40);

function setUp(
  channel: number,
  { program, channel: strip }: MidiPart,
): Message[] {
  const { gainDb, pan = 0, reverb = 0, chorus = 0 } = strip;
  const control = (controllerType: number, share: number): Message => ({
    type: 'controller',
    channel,
    controllerType,
    value: sevenBits(share),
  });
  return [
    { type: 'programChange', channel, programNumber: program },
    control(CONTROLLERS.volume, USUAL_VOLUME * scaleFor(gainDb)),
    control(CONTROLLERS.pan, (pan + 1) / 2),
    control(CONTROLLERS.reverb, reverb),
    control(CONTROLLERS.chorus, chorus),
  ];
}

/** Drums share one channel, which the first of them sets up; the others' velocities make up their level. */
export function partTracks(parts: MidiPart[]): Track[] {
  const pitched = parts.filter(part => !part.isDrums);
  const [kit] = parts.filter(part => part.isDrums);
  return parts.map(part => {
    const [channel, host] = part.isDrums
      ? [DRUM_CHANNEL, kit]
      : [PITCHED_CHANNELS[pitched.indexOf(part)], part];
    const name: Message = { type: 'trackName', text: midiText(part.name) };
    return {
      channel,
      cues: [name, ...setUp(channel, host)].map(message => ({
        sec: 0,
        message,
      })),
      notes: part.notes,
      force: scaleFor(part.channel.gainDb - host.channel.gainDb),
    };
  });
}

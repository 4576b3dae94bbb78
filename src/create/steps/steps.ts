/** The steps of Create, in order. */
import { checkLength, checkLyrics, checkSource } from '../checks';
import { FormatStep } from './FormatStep';
import { LyricsStep } from './LyricsStep';
import { MusicStep } from './MusicStep';
import { ProposalStep } from './ProposalStep';
import { SourceStep } from './SourceStep';
import type { Step } from './step';

export const STEPS: readonly Step[] = [
  { name: 'source', drawing: 'speech', Body: SourceStep, check: checkSource },
  { name: 'format', drawing: 'notes', Body: FormatStep },
  { name: 'music', drawing: 'waveform', Body: MusicStep, check: checkLength },
  {
    name: 'lyrics',
    drawing: 'handwriting',
    Body: LyricsStep,
    check: checkLyrics,
  },
  { name: 'proposal', drawing: 'linnet', Body: ProposalStep },
];

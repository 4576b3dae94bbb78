/** What a step of Create is, and what the frame hands its body. */
import type { ComponentType } from 'react';
import type { DrawingName } from '../../motion/drawings';
import type { Brief } from '../../writing/brief';
import type { Draft, Errors, LyricsMode, StepName } from '../draft';
import type { Writer } from '../lyrics/useWriter';

export type StepProps = {
  draft: Draft;
  brief: Brief;
  mode: LyricsMode;
  writer: Writer;
  errors: Errors;
};

export type Step = {
  name: StepName;
  drawing: DrawingName;
  Body: ComponentType<StepProps>;
  /** What must be put right before the next step. */
  check?(draft: Draft, mode: LyricsMode): Errors;
};

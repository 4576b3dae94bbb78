/** The forms in which a song can leave the app. */
import { isInstrumental } from '../music/score/instrumental';
import type { Score } from '../music/score/score';

export const WAV_BYTES_PER_SEC = 44_100 * 4;

export const FILE_TYPES = {
  m4a: { extension: 'm4a', mimeType: 'audio/mp4' },
  flac: { extension: 'flac', mimeType: 'audio/flac' },
  wav: { extension: 'wav', mimeType: 'audio/wav' },
  stems: { extension: 'wav', mimeType: 'audio/wav' },
  pdf: { extension: 'pdf', mimeType: 'application/pdf' },
  tablature: { extension: 'pdf', mimeType: 'application/pdf' },
  abc: { extension: 'abc', mimeType: 'text/vnd.abc' },
  midi: { extension: 'mid', mimeType: 'audio/midi' },
  // LRC has no registered type, and apps that take text/plain expect a message, not a file.
  lrc: { extension: 'lrc', mimeType: 'application/octet-stream' },
} as const;

export type ExportFormat = keyof typeof FILE_TYPES;

export const STEMS = ['vocals', 'band'] as const;

/** An instrumental has no words to time and no voice to set apart. */
export function canExport(score: Score, format: ExportFormat): boolean {
  return !isInstrumental(score) || (format !== 'lrc' && format !== 'stems');
}

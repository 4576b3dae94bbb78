/** The screens of the one stack, and what each is opened with. */
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type Routes = {
  Home: undefined;
  Create: undefined;
  Camera: undefined;
  Photo: undefined;
  Hum: undefined;
  Import: undefined;
  Capture: undefined;
  Generating: { jobId: string };
  /** With a `line`, as in `LineEdit`, the song opens by playing only that. A `quiet` one neither starts nor stops the sound. */
  Song: { songId: string; notebook?: boolean; line?: number; quiet?: boolean };
  EditLine: { songId: string; line: number; withIdea: boolean };
  NewVersion: { songId: string };
  Workshop: { songId: string };
  /** With no id, it makes a new playlist. */
  Playlist: { playlistId?: string };
  Settings: undefined;
  Packs: undefined;
  Learning: undefined;
  SmartPlaylists: undefined;
  Storage: undefined;
  Terms: undefined;
  Accessibility: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

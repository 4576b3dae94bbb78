/** Getting a photo, from the camera or the gallery. */
import type { ComponentType, Ref } from 'react';

/** A temporary file that may carry the photo's location. `Images.keep` copies it, and `release` then deletes it. */
export type Original = { uri: string; release(): Promise<void> };

export type CameraAccess = 'granted' | 'denied' | 'absent';

export type ViewfinderHandle = { capture(): Promise<Original> };

export type ViewfinderProps = {
  ref: Ref<ViewfinderHandle>;
  /** From now on, `capture` may be called. */
  onReady(): void;
  onError(error: Error): void;
};

export interface Camera {
  /** Shows the system's question, if it may still be asked. */
  requestAccess(): Promise<CameraAccess>;
  /** The system's page where access is given back. */
  openSettings(): Promise<void>;
  /** Fills its parent with all that the camera sees. The camera runs only while this is mounted. */
  Viewfinder: ComponentType<ViewfinderProps>;
  /** Undefined if the user chose none. */
  pickFromGallery(): Promise<Original | undefined>;
}

import { findStyle } from '../music/styles/catalogue';

/** A song may outlive its style's place in the catalogue. */
export function styleName(styleId: string): string {
  return findStyle(styleId)?.name ?? styleId;
}

/** A piece of sound and where it starts in the song. A clip knows nothing of its place, so it can be reused. */
export type Placed<Clip> = { startSec: number; clip: Clip };

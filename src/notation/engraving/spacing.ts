/** Places columns along one system. Each stands a spring's length after the last, or further on if something would collide. */
import { LANES, type Column, type Lane } from './columns';
import { LEAD_IN } from './curves';

const HALVINGS = 14;
const MOST_STRETCH = 32;

/** A system as far as it has been filled. `stretch` multiplies every spring, so 0 packs it tight. */
export class Row {
  readonly places: number[] = [];
  private next: number;
  private readonly taken: Record<Lane, number>;

  /** The music starts at `start`, after the clef, but words may reach back under and over that. */
  constructor(
    private readonly start: number,
    private readonly stretch: number,
  ) {
    this.next = start;
    this.taken = {
      music: start + LEAD_IN,
      lyrics: 0,
      chords: 0,
      sections: 0,
      bars: 0,
    };
  }

  add({ rooms, spring, line }: Column): void {
    const opens = line && this.places.length === 0;
    let x = this.next;
    for (const lane of LANES) {
      const room = rooms[lane];
      x = room ? Math.max(x, this.taken[lane] + room.left) : x;
    }
    // A system's first bar takes in the clef.
    x = opens ? 0 : x;
    for (const lane of LANES) {
      const room = rooms[lane];
      if (room) {
        this.taken[lane] = Math.max(this.taken[lane], x + room.right);
      }
    }
    this.places.push(x);
    this.next = Math.max(this.start, x + this.stretch * spring);
  }

  /** Its width, if `column` were to open the next system. */
  widthBefore({ line, rooms }: Column): number {
    const { music, lyrics, chords, sections, bars } = this.taken;
    const closing = line ? rooms.music!.left : 0;
    return Math.max(this.next, music + closing, lyrics, chords, sections, bars);
  }
}

export function fill(columns: Column[], start: number, stretch: number): Row {
  const row = new Row(start, stretch);
  columns.forEach(column => row.add(column));
  return row;
}

/** The places that spread `columns` over `width`. */
export function justify(
  columns: Column[],
  next: Column,
  start: number,
  width: number,
): number[] {
  let stretch = 0;
  for (let step = 1; step <= HALVINGS; step++) {
    const more = stretch + MOST_STRETCH / 2 ** step;
    if (fill(columns, start, more).widthBefore(next) <= width) {
      stretch = more;
    }
  }
  return fill(columns, start, stretch).places;
}

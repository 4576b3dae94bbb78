/** Rhythms that musicians know by name. Those of one beat fit any metre. */

/** Struck on every beat, for a player who ties it so that it lasts as long as its chord. */
export const HELD = 'x';

export const BACKBEAT = '. X . X';
export const SOFT_BACKBEAT = '. x . x';
export const HALF_TIME = '. . X .';
export const FOUR_ON_THE_FLOOR = 'X X X X';
export const OFF_BEATS = '.x .x .x .x';
export const GALLOP = 'X-xx';
export const SWING_RIDE = 'x Xo x Xo';
export const BOOGIE = 'X 3 5 6 | 7 6 5 3';
/** Three, three and two. */
export const BANJO_ROLL = '1341 3413 2342 3432';

/** Two-three. Like the other Cuban rhythms, its two bars are written as one, in sixteenths. */
export const SON_CLAVE = '..x. x... x..x ..x.';
export const CASCARA = 'x.x. xo.x x.ox .x.o';
/** The conga's heel, toe and slap, around its open tones. */
export const CONGA_SLAPS = 'ooXo oo.. ooXo oo..';
/** Never on the downbeat: the root comes early and is held over the bar line. */
export const TUMBAO = '---5 --X- ---5 --X-';
export const MONTUNO = '1-o3 -o-1 -o-3 -o-2';

export const DEMBOW = '...X ..X. ...X ..X.';
export const HIGHLIFE_BELL = '..x. ..x. ..x. x...';

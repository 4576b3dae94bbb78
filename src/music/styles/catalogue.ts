/** Every style, by family, in the order that people see them. */
import { AFROBEATS } from './families/african/afrobeats';
import { AMAPIANO } from './families/african/amapiano';
import { HIGHLIFE } from './families/african/highlife';
import { BOLLYWOOD } from './families/asianPop/bollywood';
import { J_POP } from './families/asianPop/jPop';
import { K_POP } from './families/asianPop/kPop';
import { MANDOPOP } from './families/asianPop/mandopop';
import { BLUES_SHUFFLE } from './families/blues/bluesShuffle';
import { SLOW_BLUES } from './families/blues/slowBlues';
import { CALYPSO } from './families/caribbean/calypso';
import { REGGAE } from './families/caribbean/reggae';
import { SKA } from './families/caribbean/ska';
import { MUSIC_BOX } from './families/children/musicBox';
import { PLAYGROUND } from './families/children/playground';
import { BLUEGRASS } from './families/country/bluegrass';
import { COUNTRY } from './families/country/country';
import { COUNTRY_WALTZ } from './families/country/countryWaltz';
import { AMBIENT } from './families/electronic/ambient';
import { DRUM_AND_BASS } from './families/electronic/drumAndBass';
import { HOUSE } from './families/electronic/house';
import { SYNTHWAVE } from './families/electronic/synthwave';
import { TRANCE } from './families/electronic/trance';
import { TWO_STEP } from './families/electronic/twoStep';
import { CELTIC_JIG } from './families/folk/celticJig';
import { FOLK } from './families/folk/folk';
import { SEA_SHANTY } from './families/folk/seaShanty';
import { BOOM_BAP } from './families/hipHop/boomBap';
import { DRILL } from './families/hipHop/drill';
import { LO_FI } from './families/hipHop/loFi';
import { TRAP } from './families/hipHop/trap';
import { JAZZ_BALLAD } from './families/jazz/jazzBallad';
import { SWING } from './families/jazz/swing';
import { BOSSA_NOVA } from './families/latin/bossaNova';
import { CUMBIA } from './families/latin/cumbia';
import { REGGAETON } from './families/latin/reggaeton';
import { SALSA } from './families/latin/salsa';
import { TANGO } from './families/latin/tango';
import { CINEMATIC } from './families/orchestral/cinematic';
import { MARCH } from './families/orchestral/march';
import { WALTZ } from './families/orchestral/waltz';
import { DOO_WOP } from './families/pop/dooWop';
import { PIANO_BALLAD } from './families/pop/pianoBallad';
import { POP } from './families/pop/pop';
import { METAL } from './families/rock/metal';
import { PUNK } from './families/rock/punk';
import { ROCK } from './families/rock/rock';
import { ROCK_AND_ROLL } from './families/rock/rockAndRoll';
import { DISCO } from './families/soul/disco';
import { FUNK } from './families/soul/funk';
import { GOSPEL } from './families/soul/gospel';
import { RNB } from './families/soul/rnb';
import { SOUL } from './families/soul/soul';
import type { Style } from './style';

export const FAMILIES = {
  pop: [POP, PIANO_BALLAD, DOO_WOP],
  rock: [ROCK, PUNK, METAL, ROCK_AND_ROLL],
  folk: [FOLK, CELTIC_JIG, SEA_SHANTY],
  country: [COUNTRY, BLUEGRASS, COUNTRY_WALTZ],
  jazz: [SWING, JAZZ_BALLAD],
  blues: [BLUES_SHUFFLE, SLOW_BLUES],
  soul: [SOUL, FUNK, DISCO, RNB, GOSPEL],
  hipHop: [TRAP, BOOM_BAP, LO_FI, DRILL],
  electronic: [HOUSE, TRANCE, SYNTHWAVE, DRUM_AND_BASS, TWO_STEP, AMBIENT],
  latin: [BOSSA_NOVA, SALSA, REGGAETON, CUMBIA, TANGO],
  caribbean: [REGGAE, SKA, CALYPSO],
  african: [AFROBEATS, AMAPIANO, HIGHLIFE],
  asianPop: [K_POP, J_POP, MANDOPOP, BOLLYWOOD],
  orchestral: [CINEMATIC, WALTZ, MARCH],
  children: [MUSIC_BOX, PLAYGROUND],
} satisfies Record<string, readonly Style[]>;

export type Family = keyof typeof FAMILIES;

export const STYLES: readonly Style[] = Object.values(FAMILIES).flat();

export function findStyle(id: string): Style | undefined {
  return STYLES.find(style => style.id === id);
}

/** Harmonic idioms that styles share. Bars are split by `|`, and alternatives by line. */
import type { Mode } from '../../score/key';
import type { Harmony, Progression } from '../style';

const bars = (...written: string[]): Progression[] =>
  written.map(progression => progression.split(' | '));

export const HARMONIES = {
  pop: {
    major: {
      verse: bars(
        'I | V | VIm | IV',
        'VIm | IV | I | V',
        'I | VIm | IV | V',
        'I | IIIm | VIm | IV',
      ),
      chorus: bars(
        'IV | I | V | VIm',
        'I | V | VIm | IV',
        'IV | V | IIIm | VIm',
        'I | IV | VIm | V',
      ),
      bridge: bars(
        'IIm | VIm | IV | V',
        'VIm | IIIm | IV | V',
        'IV | VIm | IIm | V',
      ),
      cadence: ['V', 'I'],
    },
    minor: {
      verse: bars(
        'Im | bVI | bIII | bVII',
        'Im | bVII | bVI | bVII',
        'Im | bIII | IVm | bVI',
      ),
      chorus: bars(
        'bVI | bIII | bVII | Im',
        'bVI | bVII | Im | bIII',
        'Im | bVI | IVm | bVII',
      ),
      bridge: bars('IVm | Im | bVI | bVII', 'IVm | Vm | bVI | bVII'),
      cadence: ['bVII', 'Im'],
    },
  },
  ballad: {
    major: {
      verse: bars(
        'I | IIIm7 | IV | V',
        'Iadd9 | VIm7 | IVadd9 | V',
        'I | V | VIm7 | IVmaj7',
        'I | IVadd9 | VIm7 | Vsus4 V',
      ),
      chorus: bars(
        'IVmaj7 | V | IIIm7 | VIm7',
        'IV | I | IIm7 | V',
        'VIm7 | IVadd9 | I | V',
      ),
      bridge: bars(
        'IIm7 | IIIm7 | IVmaj7 | Vsus4 V',
        'VIm | IIIm7 | IIm7 | Vsus4 V',
      ),
      cadence: ['V', 'I'],
    },
    minor: {
      verse: bars(
        'Im | bVImaj7 | bIII | bVII',
        'Im | IVm7 | bVII | bIII',
        'Im | Vm7 | bVImaj7 | bVII',
      ),
      chorus: bars(
        'bVImaj7 | bVII | Vm7 | Im',
        'IVm7 | bVII | bIII | bVImaj7',
        'bVI | bIII | IVm7 | Im',
      ),
      bridge: bars(
        'IVm7 | Vm7 | bVImaj7 | bVII',
        'bVImaj7 | bIII | IVm7 | Vm7',
      ),
      cadence: ['Vm7', 'Im'],
    },
  },
  rock: {
    major: {
      verse: bars(
        'I | I | IV | IV',
        'I | V | IV | IV',
        'VIm | IV | I | V',
        'I | VIm | V | IV',
      ),
      chorus: bars('I | V | VIm | IV', 'IV | I | V | V', 'IV | V | I | VIm'),
      bridge: bars('VIm | V | IV | V', 'IIm | IV | VIm | V'),
      cadence: ['V', 'I'],
    },
    minor: {
      verse: bars(
        'Im | Im | bVI | bVII',
        'Im | bIII | bVII | IVm',
        'Im | bVII | IVm | Im',
      ),
      chorus: bars(
        'bVI | bVII | Im | Im',
        'Im | bVI | bIII | bVII',
        'bVI | bIII | bVII | Im',
      ),
      bridge: bars('IVm | bVI | bIII | bVII', 'bVI | IVm | bVI | bVII'),
      cadence: ['bVII', 'Im'],
    },
  },
  folk: {
    major: {
      verse: bars(
        'I | IV | I | V',
        'I | I | IV | V',
        'I | VIm | IV | I',
        'I | IIm | IV | I',
      ),
      chorus: bars('IV | I | V | I', 'IV | V | I | VIm', 'IV | I | VIm | V'),
      bridge: bars('VIm | IIIm | IV | V', 'IIm | VIm | IV | V'),
      cadence: ['V', 'I'],
    },
    minor: {
      verse: bars(
        'Im | bVII | Im | Vm',
        'Im | bIII | bVII | Im',
        'Im | IVm | Im | bVII',
      ),
      chorus: bars(
        'bIII | bVII | Im | Vm',
        'bVI | bIII | bVII | Im',
        'IVm | Im | bVI | bVII',
      ),
      bridge: bars('IVm | bIII | bVI | bVII', 'bVI | bVII | bIII | Vm'),
      cadence: ['bVII', 'Im'],
    },
  },
  jazz: {
    major: {
      verse: bars(
        'Imaj7 | VIm7 | IIm7 | V7',
        'Imaj7 | IVmaj7 | IIIm7 | IIm7 V7',
        'Imaj9 | I6 | IIm9 | V9',
      ),
      chorus: bars(
        'IIm9 | V9 | Imaj7 | VIm7',
        'IVmaj7 | IIIm7 | IIm7 | V9',
        'IVmaj7 | V7 | IIIm7 | VIm7',
      ),
      bridge: bars(
        'IIIm7 | VIm7 | IIm9 | V7',
        'VIm9 | IIIm7 | IVmaj7 | IIm7 V7',
      ),
      cadence: ['V7', 'I6'],
    },
    minor: {
      verse: bars(
        'Im7 | IVm7 | IIm7b5 | V7',
        'Im9 | Im7 | IVm9 | Vm7',
        'Im7 | bVImaj7 | IVm7 | Vm7',
      ),
      chorus: bars(
        'IVm7 | bVII7 | bIIImaj7 | bVImaj7',
        'bVImaj7 | Vm7 | IVm9 | Im7',
        'IVm9 | bVII9 | Im7 | bVImaj7',
      ),
      bridge: bars(
        'bVImaj7 | bIIImaj7 | IIm7b5 | V7',
        'bIIImaj7 | bVImaj7 | IVm7 | Vm7',
      ),
      cadence: ['V7', 'Im7'],
    },
  },
  roots: {
    major: {
      verse: bars('I | IIm | I | IIm', 'I | I | IV | V', 'I | VIm | IV | V'),
      chorus: bars('I | V | VIm | IV', 'IV | V | I | I', 'IV | I | IIm | V'),
      bridge: bars('IIm | IIIm | IV | V', 'VIm | IIm | VIm | V'),
      cadence: ['V', 'I'],
    },
    minor: {
      verse: bars(
        'Im | IVm | Im | IVm',
        'Im | bVII | Im | bVII',
        'Im | Im | IVm | Vm',
      ),
      chorus: bars(
        'bVI | bVII | Im | Im',
        'IVm | Vm | Im | Im',
        'Im | bVI | bIII | bVII',
      ),
      bridge: bars('bVI | Vm | IVm | Vm', 'bIII | bVII | IVm | Vm'),
      cadence: ['Vm', 'Im'],
    },
  },
  club: {
    major: {
      verse: bars(
        'VIm7 | IVmaj7 | I | V',
        'Imaj7 | IIIm7 | VIm7 | IVmaj7',
        'I | VIm7 | IIm7 | IVmaj7',
      ),
      chorus: bars(
        'IVmaj7 | V | VIm7 | I',
        'IVmaj7 | VIm7 | V | IIIm7',
        'IIm7 | IVmaj7 | I | V',
      ),
      bridge: bars('IIm7 | IIIm7 | IVmaj7 | V', 'VIm7 | IIIm7 | IVmaj7 | V'),
      cadence: ['V', 'I'],
    },
    minor: {
      verse: bars(
        'Im7 | Im7 | bVImaj7 | bVII',
        'Im7 | Vm7 | IVm7 | Vm7',
        'Im9 | bIII | IVm7 | bVImaj7',
      ),
      chorus: bars(
        'bVImaj7 | bVII | Im7 | Vm7',
        'IVm7 | bVImaj7 | Im7 | bVII',
        'Im7 | bVImaj7 | bIII | bVII',
      ),
      bridge: bars(
        'IVm7 | Vm7 | bVImaj7 | bVII',
        'bVImaj7 | IVm7 | bVImaj7 | Vm7',
      ),
      cadence: ['bVII', 'Im'],
    },
  },
  loop: {
    major: {
      verse: bars(
        'Imaj7 | Imaj7 | VIm7 | VIm7',
        'IVmaj7 | IIIm7 | VIm | I',
        'I | IIIm | VIm | VIm',
      ),
      chorus: bars(
        'IVmaj7 | V | VIm | I',
        'VIm | IV | I | IIIm',
        'IVmaj7 | IVmaj7 | I | V',
      ),
      bridge: bars('IIm7 | IIm7 | IIIm7 | V', 'VIm | IIIm | IVmaj7 | V'),
      cadence: ['IV', 'I'],
    },
    minor: {
      verse: bars(
        'Im | Im | bVI | Vm',
        'Im | Im | IVm | Vm',
        'Im | bVI | Im | Vm',
      ),
      chorus: bars(
        'Im | bVI | IVm | Vm',
        'bVI | IVm | Im | Im',
        'bVI | Vm | Im | bIII',
      ),
      bridge: bars('IVm | IVm | bVI | Vm', 'bVI | bVII | IVm | Vm'),
      cadence: ['Vm', 'Im'],
    },
  },
  nursery: {
    major: {
      verse: bars('I | I | IV | I', 'I | VIm | IIm | V', 'I | IV | I | V7'),
      chorus: bars('IV | I | V7 | I', 'IV | I | IIm | V', 'IV | V | I | VIm'),
      bridge: bars('VIm | IIIm | IV | V', 'IIm | V | VIm | V'),
      cadence: ['V7', 'I'],
    },
    minor: {
      verse: bars(
        'Im | Im | IVm | Im',
        'Im | bVI | IVm | Vm',
        'Im | bVII | bIII | Vm',
      ),
      chorus: bars(
        'IVm | Im | bVII | bIII',
        'bVI | bIII | IVm | Im',
        'IVm | bVII | bIII | bVI',
      ),
      bridge: bars('bVI | bVII | bIII | Vm', 'bIII | bVI | IVm | Vm'),
      cadence: ['Vm', 'Im'],
    },
  },
} satisfies Record<string, Record<Mode, Harmony>>;

/** Every style, in the order that people see them. */
import { CARIBBEAN } from './families/caribbean';
import { CHILDREN } from './families/children';
import { ELECTRONIC } from './families/electronic';
import { FOLK } from './families/folk';
import { HIP_HOP } from './families/hipHop';
import { LATIN } from './families/latin';
import { POP } from './families/pop';
import { ROCK } from './families/rock';
import type { Style } from './style';

export const STYLES: readonly Style[] = [
  ...POP,
  ...ROCK,
  ...FOLK,
  ...LATIN,
  ...CARIBBEAN,
  ...ELECTRONIC,
  ...HIP_HOP,
  ...CHILDREN,
];

export function findStyle(id: string): Style | undefined {
  return STYLES.find(style => style.id === id);
}

/** The two ways in which a melody is written down. */
export const STAVES = ['notation', 'tablature'] as const;
export type Staff = (typeof STAVES)[number];

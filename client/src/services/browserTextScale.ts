/** Phones enlarge text themselves, so there is nothing to add. */
export const browserTextScale: number = 1;

export const TODAY = '2027-01-13';

/** The time at which each store test and whole-app test starts: a Wednesday morning in Vietnam. */
export const NOW_MS = Date.parse(`${TODAY}T09:00:00+07:00`);

/** The server's limits, which forms enforce so that an edit made offline is not refused later. */
export const MAX_PLAN_TITLE_LENGTH = 80;
export const MAX_TITLE_LENGTH = 120;
export const MAX_DESCRIPTION_LENGTH = 1000;
export const MAX_NOTES_LENGTH = 2000;
export const MIN_DUE_DATE = '2000-01-01';
export const MAX_DUE_DATE = '2099-12-31';

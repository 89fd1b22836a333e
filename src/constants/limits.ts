export const MAX_NAME_LENGTH = 120;
export const MAX_TEXT_LENGTH = 10_000;
export const MIN_DURATION_MINUTES = 15;
export const MAX_DURATION_MINUTES = 480;
export const MAX_PACKAGE_SESSION_COUNT = 200;
export const MAX_LINE_QUANTITY = 999;
export const MAX_VALIDITY_DAYS = 3650;
export const MIN_YEAR = 2000;
export const MAX_YEAR = 2100;

/** Length of the rolling window of generated sessions: 12 weeks. */
export const GENERATION_DAY_COUNT = 84;

/** Rows that a list loads initially and each time it is scrolled to its end. */
export const PAGE_SIZE = 20;

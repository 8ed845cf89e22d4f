/** The fuel drop and the liquid below its waterline, on a 48 × 48 grid. */
export const BRAND_MARK_PATHS = {
  outline: 'M24 5C19 12.5 10 21 10 29a14 14 0 0 0 28 0C38 21 29 12.5 24 5Z',
  fill: 'M10 29c4.5-3.5 9-3.5 14 0s9.5 3.5 14 0a14 14 0 0 1-28 0Z',
};

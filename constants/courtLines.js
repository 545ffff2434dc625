/**
 * The markings of each sport's court, with the net across the middle. A line is
 * `[x1, y1, x2, y2]` in percent of the playing area, for the far half; the near half mirrors it.
 */
const BOUNDARY = [
  [0, 0, 100, 0],
  [0, 0, 0, 50],
  [100, 0, 100, 50],
];

export const HALF_COURT_LINES = {
  badminton: [
    ...BOUNDARY,
    [7.5, 0, 7.5, 50],
    [92.5, 0, 92.5, 50],
    [0, 5.7, 100, 5.7],
    [0, 39, 100, 39],
    [50, 0, 50, 39],
  ],
  pickleball: [...BOUNDARY, [0, 36, 100, 36], [50, 0, 50, 36]],
  tennis: [
    ...BOUNDARY,
    [12.5, 0, 12.5, 50],
    [87.5, 0, 87.5, 50],
    [12.5, 23, 87.5, 23],
    [50, 23, 50, 50],
    [50, 0, 50, 2.5],
  ],
  tableTennis: [...BOUNDARY, [50, 0, 50, 50]],
  other: BOUNDARY,
};

/** Width and height of the coordinate system of `LIGHTHOUSE_PATHS`. */
export const LIGHTHOUSE_VIEWPORT_SIZE = 48;

/** The Farol mark: the light beams, then the tower. Run `npm run icons --workspace app` after a change. */
export const LIGHTHOUSE_PATHS = [
  {
    pathData: 'M17 13 L2 8 v14 l15 -5 z M31 13 l15 -5 v14 l-15 -5 z',
    opacity: 0.45,
  },
  {
    pathData:
      'M24 3 l7 7 H17 z M20 12 h8 v6 h-8 z M16 20 h16 v3 H16 z M19.2 25 h9.6 l0.5 3.5 l-11.4 4.8 z M29.8 31.5 L31.3 41 H16.7 l0.7 -4.3 z M12 43 h24 v3 H12 z',
    opacity: 1,
  },
];

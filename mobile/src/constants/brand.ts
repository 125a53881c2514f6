/** The flag of the icon and the wordmark, as a filled path in a 24 × 24 box. */
export const FLAG_MARK =
  "M3 3.9C4.4 2.7 6 2 8 2c3.2 0 4.8 2 8 2 1.5 0 2.6-.3 3.6-.8.7-.3 1.4.1 1.4.9v10.2c0 .4-.2.7-.5.9-1.2.8-2.6 1.3-4.5 1.3-3.2 0-4.8-2-8-2-1.1 0-2 .2-2.8.6v6.3a1.1 1.1 0 0 1-2.2 0z";

/** Where every test's clock starts: noon on Monday 1 March 2027 in Austin. */
export const DEFAULT_TEST_INSTANT = '2027-03-01T18:00:00Z';

import { getLayout } from './layout';

test.each([
  [320, 1, 1, 288],
  [360, 1, 2, 158],
  [390, 1, 2, 173],
  [430, 1, 2, 193],
  [320, 0.8, 1, 288],
  [390, 1.3, 1, 358],
  [390, 2, 1, 358],
  [820, 1, 3, 254],
  [1180, 1, 5, 220],
  [1180, 2, 2, 568],
])(
  'width %i at fontScale %d has %i columns of %i points',
  (width, fontScale, columnCount, cardWidth) => {
    expect(getLayout({ width, fontScale })).toMatchObject({ columnCount, cardWidth });
  },
);

test.each([
  [320, 1, { isStacked: false, isNarrow: true, isWide: false }],
  [390, 1, { isStacked: false, isNarrow: false, isWide: false }],
  [390, 1.2, { isStacked: false, isNarrow: true, isWide: false }],
  [430, 2, { isStacked: true, isNarrow: true, isWide: false }],
  [820, 1, { isStacked: false, isNarrow: false, isWide: true }],
  [820, 2, { isStacked: false, isNarrow: false, isWide: false }],
])('width %i at fontScale %d is %j', (width, fontScale, expected) => {
  expect(getLayout({ width, fontScale })).toMatchObject(expected);
});

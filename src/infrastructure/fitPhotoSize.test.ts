import { fitPhotoSize } from "./fitPhotoSize";

test.each([
  [4032, 3024, 1600, 1200],
  [1200, 1800, 1067, 1600],
  [1600, 1600, 1600, 1600],
  [800, 600, 800, 600],
  [20000, 2, 1600, 1],
])("fits %i × %i into %i × %i", (width, height, expectedWidth, expectedHeight) => {
  expect(fitPhotoSize({ width, height })).toEqual({ width: expectedWidth, height: expectedHeight });
});

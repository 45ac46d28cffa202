import {applyTouches, clampTransform, IDENTITY_TRANSFORM, MAX_SCALE, scaleTransform} from './zoom';

const buildTouches = (...xValues) => xValues.map(x => ({x, y: 0}));

test('a pinch scales about the midpoint of the touches', () => {
  const transform = applyTouches(IDENTITY_TRANSFORM, buildTouches(40, 60), buildTouches(30, 70));

  expect(transform).toEqual({scale: 2, x: -50, y: 0});
});

test('one touch translates without scaling', () => {
  const transform = applyTouches({scale: 2, x: 0, y: 0}, buildTouches(10), buildTouches(35));

  expect(transform).toEqual({scale: 2, x: 25, y: 0});
});

test('adding a second touch does not move the image', () => {
  const transform = applyTouches(IDENTITY_TRANSFORM, buildTouches(10), buildTouches(10, 90));

  expect(transform).toEqual(IDENTITY_TRANSFORM);
});

test.each([
  [0.1, 1],
  [100, MAX_SCALE],
])('a factor of %d is limited to scale %d', (factor, expectedScale) => {
  expect(scaleTransform(IDENTITY_TRANSFORM, factor).scale).toBe(expectedScale);
});

test('translation stops at the edges of the fitted image', () => {
  const image = {width: 1600, height: 1200};
  const viewport = {width: 400, height: 800};

  expect(clampTransform({scale: 2, x: 999, y: 999}, image, viewport)).toEqual({
    scale: 2,
    x: 200,
    y: 0,
  });
});

import {readFileSync} from 'node:fs';
import path from 'node:path';
import {ROOT} from '../../dev/settings';
import {expect, test} from './support';
import {
  findAxeViolations,
  findHorizontalOverflow,
  findRawValues,
  hasRawValue,
} from './support/screenChecks';
import {openScreen, TOURS} from './tours';

const SMALLEST_VIEWPORT = {width: 320, height: 640};

test.use({data: 'sample', viewport: SMALLEST_VIEWPORT});

/** `Routes` is a type, so its keys exist only in the source text. */
function readRouteNames(): string[] {
  const source = readFileSync(path.join(ROOT, 'src/shared/navigation.ts'), 'utf8');
  return source.match(/(?<=^ {2})[A-Z]\w+(?=:)/gm)!;
}

test('the tours include every route', () => {
  const visitedScreens = Object.values(TOURS)
    .flat()
    .map(step => step.screen.split(':')[0]);

  expect(readRouteNames().filter(name => !visitedScreens.includes(name))).toEqual([]);
});

test('hasRawValue detects each kind of raw value', () => {
  const rawTexts = [
    'Project 3f2b8c1e-77aa-4c0d-9e51-0a6d2f4b9c10',
    'MS-014 · submitted',
    'Status is on_hold',
    'Sent 2027-01-06T08:00:00Z',
    'list.emptyTitle',
    'totalHours',
    'Rejected by {{name}}',
    'NaN h',
  ];

  expect(rawTexts.filter(hasRawValue)).toEqual(rawTexts);
});

for (const [tourName, steps] of Object.entries(TOURS)) {
  test(`every screen of the ${tourName} tour passes the screen checks`, async ({phone, server}) => {
    const context = {phone: await phone(), server};
    const {page} = context.phone;

    for (const step of steps) {
      await test.step(step.screen, async () => {
        await openScreen(step, context);

        expect.soft(await findAxeViolations(page), `${step.screen}: axe violations`).toEqual([]);
        expect.soft(await findHorizontalOverflow(page), `${step.screen}: overflow`).toEqual([]);
        expect.soft(await findRawValues(page), `${step.screen}: raw values`).toEqual([]);
      });
    }
  });
}

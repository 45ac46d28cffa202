import {
  buildEmptyValues,
  buildFormValues,
  createReportResolver,
  mergeFormValues,
} from './reportForm';

const buildValues = (fields = {}) => ({
  ...buildEmptyValues({projectId: 'harbour', date: '2025-08-01'}),
  ...fields,
});

const COMPLETE_TEXT = {description: 'Multibeam survey', workSummary: 'Ran lines 1 to 34'};

describe('validation', () => {
  const validateSubmission = fields =>
    createReportResolver('submitted')(buildValues({...COMPLETE_TEXT, ...fields}));

  test.each([
    ['7.5', 7.5],
    ['7,5', 7.5],
    ['7:30', 7.5],
    [' 7.5 ', 7.5],
    ['7:20', 7.33],
  ])('hours "%s" are parsed as %d', (hours, expectedHours) => {
    expect(validateSubmission({hours}).values.hours).toBe(expectedHours);
  });

  test.each([
    ['7:75', 'Minutes run from 00 to 59.'],
    ['24.01', 'Hours must be between 0 and 24.'],
    ['-1', 'Hours must be between 0 and 24.'],
    ['1e1', 'Write hours as 7.5 or 7:30.'],
    ['', 'Fill in this field.'],
  ])('hours "%s" are rejected with "%s"', (hours, expectedMessage) => {
    expect(validateSubmission({hours}).errors.hours.message).toBe(expectedMessage);
  });

  test('padding does not count towards the minimum summary length', () => {
    const {errors} = validateSubmission({hours: '8', workSummary: 'Lines       '});
    expect(errors.workSummary.message).toBe('Write at least 10 characters.');
  });

  test('a draft is valid with blank hours and text', () => {
    expect(createReportResolver('draft')(buildValues()).values).toMatchObject({
      hours: 0,
      status: 'draft',
    });
  });
});

test('a draft stored with 0 hours opens with the hours blank', () => {
  expect(buildFormValues({status: 'draft', hours: 0}).hours).toBe('');
});

describe('mergeFormValues', () => {
  const existing = buildValues({hours: '8', description: 'Morning lines'});

  test('appends typed text to the existing text', () => {
    const merged = mergeFormValues(existing, buildValues({description: 'Afternoon infill'}));
    expect(merged.description).toBe('Morning lines\n\nAfternoon infill');
  });

  test('keeps the existing values of blank fields', () => {
    expect(mergeFormValues(existing, buildValues())).toEqual(existing);
  });

  test('does not repeat identical text', () => {
    expect(mergeFormValues(existing, existing)).toEqual(existing);
  });

  test('replaces the hours instead of adding them', () => {
    expect(mergeFormValues(existing, buildValues({hours: '4'})).hours).toBe('4');
  });
});

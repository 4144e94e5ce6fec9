import { createIncomePayload, createTripPayload } from './drafts';
import { createTemplateFormSchema, toTemplate, toTemplateFormValues } from './templateForm';
import { buildTemplate } from '../../../test/buildTemplate';

const TODAY = '2027-01-11';

function editTemplate(template, values) {
  return toTemplate({ ...toTemplateFormValues(template, TODAY), ...values });
}

function listErrors(values) {
  return createTemplateFormSchema(TODAY)
    .validate({ ...toTemplateFormValues(buildTemplate(), TODAY), ...values }, { abortEarly: false })
    .then(
      () => [],
      (error) => error.errors,
    );
}

test.each([
  buildTemplate(),
  buildTemplate({
    kind: 'income',
    payload: createIncomePayload(TODAY, { amountCents: -500, payerName: 'Acme' }),
  }),
  buildTemplate({ kind: 'trip', payload: createTripPayload(TODAY, { miles: 18.5, isRoundTrip: true }) }),
])('an unchanged $kind form gives the same template', (template) => {
  expect(editTemplate(template, {})).toEqual(template);
});

test('an edit on February 28 keeps an anchor on the 31st', () => {
  const template = buildTemplate({ anchorDate: '2026-12-31', nextDate: '2027-02-28' });
  expect(editTemplate(template, { amount: '75' }).anchorDate).toBe('2026-12-31');
});

test('a next date that is off the schedule becomes the anchor', () => {
  expect(editTemplate(buildTemplate(), { nextDate: '2027-02-15' }).anchorDate).toBe('2027-02-15');
});

test('a resumed template skips the months that it was paused', () => {
  const template = buildTemplate({ anchorDate: '2024-05-31', isActive: false });
  expect(editTemplate(template, { isActive: true }).nextDate).toBe('2027-01-31');
});

test.each([
  [{ categoryId: null }, ['Choose a category.']],
  [{ kind: 'income', categoryId: null }, ['Enter who paid you.']],
  [{ kind: 'trip', amount: '' }, ['Miles must be a number of at least 0.1, like 18.4.']],
  [{ kind: 'trip', distance: '5', date: '2019-01-01' }, []],
  [{ nextDate: '2026-01-01' }, []],
  [{ nextDate: '2025-12-31' }, ['Next date can’t be before January 1, 2026.']],
])('the values %j have the errors %j', async (values, expectedErrors) => {
  expect(await listErrors(values)).toEqual(expectedErrors);
});

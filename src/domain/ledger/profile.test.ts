import { createProfile, getProfile } from './profile';
import { toProfile, toProfileFormValues } from './profileForm';

const toMap = (...profiles) => new Map(profiles.map((profile) => [profile.id, profile]));

test('a new year copies the status and flags, and no amount or bonus switch', () => {
  const inherited = {
    filingStatus: 'head_of_household',
    isCaliforniaResident: true,
    qualifyingChildCount: 2,
    isCaliforniaLlc: true,
  };
  const previous = createProfile(2026, {
    ...inherited,
    w2WagesCents: 1,
    priorYearTaxCents: 1,
    usesBonusDepreciation: true,
    isFirstLlcYear: true,
  });
  expect(getProfile(toMap(previous), 2027)).toEqual(createProfile(2027, inherited));
});

test('a year before every profile copies the earliest one', () => {
  const profiles = toMap(createProfile(2027), createProfile(2026, { filingStatus: 'head_of_household' }));
  expect(getProfile(profiles, 2024).filingStatus).toBe('head_of_household');
});

test.each([
  ['', null],
  ['0', 0],
])('a prior-year tax typed as %j is stored as %p', (text, expectedCents) => {
  const values = { ...toProfileFormValues(createProfile(2026)), priorYearTaxCents: text };
  expect(toProfile(values).priorYearTaxCents).toBe(expectedCents);
});

test('opening and saving the form changes nothing', () => {
  const profile = createProfile(2026, {
    w2WagesCents: 3_400_050,
    priorYearTaxCents: 0,
    qualifyingChildCount: 2,
  });
  expect(toProfile(toProfileFormValues(profile))).toEqual(profile);
});

import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { httpsCallable } from 'firebase/functions';
import { getFirestore } from 'firebase-admin/firestore';

import { createDeviceBilling } from '@/services/device/billing';

import { createEmail, setUpEmulators } from './emulators';
import { createEmulatorBilling } from '../../dev/emulatorBilling';
import { EMULATOR_PROJECT_ID, LOOPBACK_HOST } from '../../dev/emulatorProject';
import { createFakeBilling } from '../../dev/fakeBilling';
import { createFakeClock } from '../../dev/fakeClock';
import { FUNCTION_SECRETS } from '../../dev/launcher/functionSettings';
import { startModelServer } from '../../dev/launcher/modelServer';
import { setEntitlement } from '../../functions/src/entitlements';

const emulators = setUpEmulators();

const FREE = { plan: 'free', expiresAt: null };

describe('the operator command', () => {
  function setPlan(email, ...planArguments) {
    const commandArguments = ['--project', EMULATOR_PROJECT_ID, '--email', email, '--plan', ...planArguments];
    const env = { ...process.env, HASH_KEY: FUNCTION_SECRETS.HASH_KEY };
    return promisify(execFile)('npm', ['run', '--silent', 'set-plan', '--', ...commandArguments], { env });
  }

  test('sets and revokes the plan that the release Billing adapter reads', async () => {
    const { cloud, email } = await emulators.createSignedInCloud();
    const billing = createDeviceBilling(cloud);

    await setPlan(email, 'yearly', '--expires', '2028-01-11');
    expect(await billing.getEntitlement()).toEqual({ plan: 'yearly', expiresAt: Date.UTC(2028, 0, 11) });

    await setPlan(email, 'free');
    expect(await billing.getEntitlement()).toEqual(FREE);
  });

  test.each([
    ['an unknown address', ['yearly'], 'No account for'],
    ['an impossible date', ['yearly', '--expires', '2028-02-30'], '--expires "2028-02-30" is not'],
  ])('fails for %s and names it', async (_name, planArguments, expectedMessage) => {
    await expect(setPlan(createEmail(), ...planArguments)).rejects.toThrow(expectedMessage);
  });
});

test('a development purchase made while signed out is set in the emulator after sign-in', async () => {
  const cloud = emulators.createCloud();
  const fakeBilling = createFakeBilling(() => 'success', createFakeClock('2027-01-11'), FREE);
  const billing = createEmulatorBilling(LOOPBACK_HOST, cloud, fakeBilling);
  const purchase = await billing.purchase('monthly');

  await cloud.signIn(await emulators.requestGrant(cloud, createEmail()));
  await billing.getEntitlement();

  expect(await createDeviceBilling(cloud).getEntitlement()).toEqual({
    plan: 'monthly',
    expiresAt: purchase.expiresAt,
  });
});

describe('suggestions', () => {
  const PURCHASE = { description: 'Udemy', amountCents: 1299 };
  const SUGGESTION = { categoryId: 'education', reason: 'A course.' };
  let modelServer;
  let modelRequests;
  let modelContent;
  let cloud;
  let uid;

  beforeAll(async () => {
    modelServer = await startModelServer((body) => {
      modelRequests.push(body);
      return modelContent;
    });
  });
  afterAll(() => modelServer.close());

  beforeEach(async () => {
    modelRequests = [];
    modelContent = JSON.stringify(SUGGESTION);
    ({ cloud, uid } = await emulators.createSignedInCloud());
    await setEntitlement(uid, { plan: 'yearly', expiresAt: null });
  });

  test('a paid user gets a category and a reason, and the model gets only the description and the amount', async () => {
    expect(await cloud.suggestCategory(uid, PURCHASE)).toEqual(SUGGESTION);

    expect(modelRequests[0].messages[1]).toEqual({
      role: 'user',
      content: '{"description":"Udemy","amountDollars":12.99}',
    });
    expect(JSON.stringify(modelRequests)).not.toContain(uid);
  });

  test.each([
    ['a free plan', FREE],
    ['an expired plan', { plan: 'yearly', expiresAt: 1 }],
  ])('%s is refused', async (_name, entitlement) => {
    await setEntitlement(uid, entitlement);

    await expect(cloud.suggestCategory(uid, PURCHASE)).rejects.toThrow('refused');
    expect(modelRequests).toEqual([]);
  });

  test.each(['suggestCategory', 'deleteCloudData'])('%s refuses a signed-out caller', async (name) => {
    await cloud.signOut();

    await expect(httpsCallable(cloud.connection.functions, name)(PURCHASE)).rejects.toMatchObject({
      code: 'functions/unauthenticated',
    });
  });

  test.each([
    ['another field', { ...PURCHASE, note: 'private' }],
    ['a description of 201 characters', { ...PURCHASE, description: 'x'.repeat(201) }],
    ['an amount as text', { ...PURCHASE, amountCents: '12' }],
  ])('a request with %s is refused', async (_name, purchase) => {
    await expect(cloud.suggestCategory(uid, purchase)).rejects.toThrow('refused');
    expect(modelRequests).toEqual([]);
  });

  test('the 101st request in a day is refused', async () => {
    await getFirestore()
      .doc(`users/${uid}/usage/suggestions`)
      .set({ requestTimes: Array(99).fill(Date.now()) });

    await cloud.suggestCategory(uid, PURCHASE);

    await expect(cloud.suggestCategory(uid, PURCHASE)).rejects.toThrow('rateLimited');
  });

  test.each([
    ['an unknown category', '{"categoryId":"constructor","reason":"Because."}'],
    ['no reason', '{"categoryId":"meals"}'],
    ['text that is not JSON', 'Meals, probably.'],
  ])('a model answer with %s gives no suggestion', async (_name, content) => {
    modelContent = content;

    await expect(cloud.suggestCategory(uid, PURCHASE)).rejects.toMatchObject({
      cause: { code: 'functions/unavailable' },
    });
  });
});

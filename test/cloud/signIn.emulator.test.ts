import { getAuth } from 'firebase-admin/auth';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';

import { createEmail, setUpEmulators } from './emulators';
import { FUNCTION_SECRETS } from '../../dev/launcher/functionSettings';
import { computeKeyedHash } from '../../functions/src/keyedHash';

const emulators = setUpEmulators();

let cloud;
let email;

beforeEach(() => {
  cloud = emulators.createCloud();
  email = createEmail();
});

const getAddressHash = () => computeKeyedHash(FUNCTION_SECRETS.HASH_KEY, 'address', email);
const getCodeDocument = () => getFirestore().doc(`signInCodes/${getAddressHash()}`);
const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');
const getOutcome = (request) =>
  request.then(
    () => 'success',
    (error) => error.code,
  );

async function requestCode() {
  await cloud.sendCode(email);
  return emulators.codes.get(email);
}

async function runSequentially(count, request) {
  const outcomes = [];
  for (let index = 0; index < count; index += 1) outcomes.push(await getOutcome(request()));
  return outcomes;
}

test('the mailed code signs in', async () => {
  const grant = await cloud.verifyCode(email, await requestCode());
  await cloud.signIn(grant);

  expect(await cloud.getAccount()).toEqual({ uid: grant.uid, email });
  expect(await cloud.getEntitlement(grant.uid)).toEqual({ plan: 'free', expiresAt: null });
});

test('an address has one account, whatever its case and spaces', async () => {
  const { uid } = await emulators.requestGrant(cloud, email);

  await cloud.sendCode(` ${email.toUpperCase()} `);

  expect((await cloud.verifyCode(email, emulators.codes.get(email))).uid).toBe(uid);
});

test('a wrong code is refused and leaves the right one valid', async () => {
  const code = await requestCode();

  expect(await getOutcome(cloud.verifyCode(email, getWrongCode(code)))).toBe('wrongCode');
  expect(await getOutcome(cloud.verifyCode(email, code))).toBe('success');
});

test('a code does not sign in to another address', async () => {
  expect(await getOutcome(cloud.verifyCode(createEmail(), await requestCode()))).toBe('codeExpired');
});

test('a code expires 10 minutes after it is sent', async () => {
  const code = await requestCode();
  const snapshot = await getCodeDocument().get();
  expect(Math.round((snapshot.get('expiresAt').toMillis() - snapshot.createTime.toMillis()) / 60_000)).toBe(
    10,
  );

  await getCodeDocument().update({ expiresAt: Timestamp.fromMillis(1) });

  expect(await getOutcome(cloud.verifyCode(email, code))).toBe('codeExpired');
});

test('a code works once', async () => {
  const code = await requestCode();

  expect(await runSequentially(2, () => cloud.verifyCode(email, code))).toEqual(['success', 'codeExpired']);
});

test('a resend replaces the previous code', async () => {
  const firstCode = await requestCode();
  while ((await requestCode()) === firstCode);

  expect(await getOutcome(cloud.verifyCode(email, firstCode))).toBe('wrongCode');
});

test('8 parallel guesses use exactly 5 attempts, after which the right code is refused', async () => {
  const code = await requestCode();

  const outcomes = await Promise.all(
    Array.from({ length: 8 }, () => getOutcome(cloud.verifyCode(email, getWrongCode(code)))),
  );

  expect(outcomes.filter((outcome) => outcome === 'wrongCode')).toHaveLength(4);
  expect((await getCodeDocument().get()).get('attemptCount')).toBe(5);
  expect(await getOutcome(cloud.verifyCode(email, code))).toBe('tooManyAttempts');
});

test('an address gets 5 codes an hour, and signing in does not reset the count', async () => {
  await emulators.requestGrant(cloud, email);

  expect(await runSequentially(5, requestCode)).toEqual([...Array(4).fill('success'), 'rateLimited']);
});

test.each([
  ['refused with 10 codes 2 hours old', 2, 'rateLimited'],
  ['allowed with 10 codes 25 hours old', 25, 'success'],
])('an address is %s', async (_name, ageHours, expectedOutcome) => {
  const requestTimes = Array(10).fill(Date.now() - ageHours * 3_600_000);
  await getFirestore().doc(`rateLimits/${getAddressHash()}`).set({ requestTimes });

  expect(await getOutcome(requestCode())).toBe(expectedOutcome);
});

test('a caller gets 20 codes an hour across addresses', async () => {
  const outcomes = await runSequentially(21, () => cloud.sendCode(createEmail()));

  expect(outcomes).toEqual([...Array(20).fill('success'), 'rateLimited']);
});

test('with SMTP down, sending fails, the previous code stays valid and the address limit is not used', async () => {
  const code = await requestCode();

  await emulators.stopMail();
  const outcomes = await runSequentially(5, requestCode);
  await emulators.startMail();

  expect(outcomes).toEqual(Array(5).fill('mailFailed'));
  expect(await getOutcome(cloud.verifyCode(email, code))).toBe('success');
  expect(await getOutcome(requestCode())).toBe('success');
});

test('two addresses in one request are refused', async () => {
  expect(await getOutcome(cloud.sendCode(`${email}, ${createEmail()}`))).toBe('invalidEmail');
});

test('the server stores neither the address, the code nor the caller’s address', async () => {
  const grant = await emulators.requestGrant(cloud, email);
  await cloud.signIn(grant);
  const code = await requestCode();

  const snapshots = await Promise.all(
    (await getFirestore().listCollections()).map((collection) => collection.get()),
  );
  const documents = snapshots.flatMap(({ docs }) =>
    docs.map((document) => [document.ref.path, document.data()]),
  );
  const storedText = JSON.stringify([documents, await getAuth().getUser(grant.uid)]);

  expect(storedText).toContain(`signInCodes/${getAddressHash()}`);
  expect(storedText).not.toMatch(new RegExp(`example\\.com|"${code}"|127\\.0\\.0\\.1`));
});

describe('deleting the cloud data', () => {
  let uid;

  beforeEach(async () => {
    const grant = await emulators.requestGrant(cloud, email);
    await cloud.signIn(grant);
    uid = grant.uid;
    await getFirestore().doc(`users/${uid}/expenses/x`).set({ sequence: 1 });
  });

  const listUserCollections = () => getFirestore().doc(`users/${uid}`).listCollections();

  test('removes the books, the sign-in and every document of the address, and no other account', async () => {
    const other = await emulators.createSignedInCloud();
    await requestCode();

    await cloud.deleteAccount(uid);

    const paths = ['accounts', 'signInCodes', 'rateLimits'].map((name) => `${name}/${getAddressHash()}`);
    const snapshots = await getFirestore().getAll(
      ...[...paths, `users/${other.uid}/sync/head`].map((path) => getFirestore().doc(path)),
    );
    expect(snapshots.map(({ exists }) => exists)).toEqual([false, false, false, true]);
    expect(await listUserCollections()).toEqual([]);
    expect(await getOutcome(getAuth().getUser(uid))).toBe('auth/user-not-found');
  });

  test('stops a phone whose ID token is still valid from pushing', async () => {
    await cloud.deleteAccount(uid);

    expect(await getOutcome(cloud.runTransaction(uid, async () => ({ writes: [] })))).toBe('signedOut');
  });

  test('is finished by the next sign-in after an interruption, which gets a new uid', async () => {
    await getFirestore().doc(`users/${uid}/sync/head`).delete();

    expect((await emulators.requestGrant(cloud, email)).uid).not.toBe(uid);
    expect(await listUserCollections()).toEqual([]);
  });
});

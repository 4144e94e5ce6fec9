// The operator's command. It is run locally and is not a deployed function (docs/deployment.md).
import { parseArgs } from 'node:util';

import { initializeApp } from 'firebase-admin/app';

import { findUid } from './accounts';
import { normalizeEmailAddress } from './emailAddress';
import { PLANS, setEntitlement } from './entitlements';
import { computeKeyedHash } from './keyedHash';

const USAGE = `Usage: HASH_KEY=KEY npm run set-plan -- --project ID --email ADDRESS --plan ${PLANS.join('|')} [--expires YYYY-MM-DD]`;

function parseExpiry(date: string | undefined): number | null {
  if (date === undefined) return null;
  const expiry = new Date(`${date}T00:00:00Z`);
  if (expiry.toJSON()?.slice(0, 10) !== date) throw new Error(`--expires "${date}" is not a YYYY-MM-DD date`);
  return expiry.getTime();
}

async function setPlan(): Promise<void> {
  const option = { type: 'string' } as const;
  const { values } = parseArgs({
    options: { project: option, email: option, plan: option, expires: option },
  });
  const address = normalizeEmailAddress(values.email);
  const plan = PLANS.find((name) => name === values.plan);
  if (!values.project) throw new Error('--project is required');
  if (!address) throw new Error(`--email "${values.email ?? ''}" is not an email address`);
  if (!plan) throw new Error(`--plan "${values.plan ?? ''}" is not one of ${PLANS.join(', ')}`);
  const expiresAt = parseExpiry(values.expires);
  const addressHash = computeKeyedHash(process.env.HASH_KEY ?? '', 'address', address);

  initializeApp({ projectId: values.project });
  const uid = await findUid(addressHash);
  if (!uid) throw new Error(`No account for ${address}: it has never signed in, or HASH_KEY is wrong`);
  await setEntitlement(uid, { plan, expiresAt });
  console.log(`Set plan "${plan}" for uid ${uid}, expiring ${values.expires ?? 'never'}`);
}

setPlan().catch((error: Error) => {
  console.error(`${error.message}\n${USAGE}`);
  process.exitCode = 1;
});

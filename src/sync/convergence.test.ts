import * as fc from 'fast-check';

import { createFakeCloudServer } from '../../dev/fakeCloudServer';
import { createSignedInPhone, wait } from '../../test/cloud/fakeCloud';
import { createScheduleArbitrary, runSchedule } from '../../test/cloud/schedules';

test('200 schedules on three phones converge with no edit lost and no duplicate entry', async () => {
  jest.useFakeTimers();
  let conflictCount = 0;

  await fc.assert(
    fc.asyncProperty(createScheduleArbitrary(60), async (steps) => {
      const server = createFakeCloudServer();
      const phones = [];
      for (const latencyMs of [4, 10, 25]) phones.push(await createSignedInPhone(server, { latencyMs }));

      conflictCount += await runSchedule(phones, steps, { wait, waitForSync: () => wait(60_000) });
    }),
    { numRuns: 200 },
  );

  // Guards against schedules that never conflict.
  expect(conflictCount).toBeGreaterThan(200);
});

import * as yup from 'yup';

import { createNameSchema } from '../ledger/fieldSchemas';
import type { Client } from '../ledger/records';
import { findByName } from '../text';

export function createClientFormSchema(otherClients: readonly Client[]): yup.AnyObjectSchema {
  return yup.object({
    name: createNameSchema('Name', 'Enter the client’s name.').test({
      message: 'You already have a client with this name.',
      test: (name = '') => !findByName(otherClients, name),
    }),
  });
}

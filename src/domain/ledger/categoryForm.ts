import * as yup from 'yup';

import { findByName } from '../text';
import { createNameSchema } from './fieldSchemas';
import type { Category } from './records';

export function createCategoryFormSchema(otherCategories: readonly Category[]): yup.AnyObjectSchema {
  return yup.object({
    name: createNameSchema('Name', 'Enter a name.').test({
      message: 'You already have a category with this name.',
      test: (name = '') => !findByName(otherCategories, name),
    }),
  });
}

import type { ScreenTable } from '@/navigation/screenTable';

import { CategoriesScreen } from './CategoriesScreen';
import { CategoryFormScreen } from './CategoryFormScreen';

export type CategoriesRoutes = { Categories: undefined; CategoryForm: { id?: string } | undefined };

export const categoriesScreens: ScreenTable<CategoriesRoutes> = {
  Categories: { component: CategoriesScreen },
  CategoryForm: { component: CategoryFormScreen, isModal: true },
};

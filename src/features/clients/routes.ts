import type { ScreenTable } from '@/navigation/screenTable';

export type ClientsRoutes = {
  Clients: undefined;
};

export const clientsScreens = {} as ScreenTable<ClientsRoutes>;

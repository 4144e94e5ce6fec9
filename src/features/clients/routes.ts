import type { ScreenTable } from '@/navigation/screenTable';

import { ClientDetailScreen } from './ClientDetailScreen';
import { ClientFormScreen } from './ClientFormScreen';
import { ClientsScreen } from './ClientsScreen';

export type ClientsRoutes = {
  Clients: undefined;
  ClientDetail: { id: string };
  /** Without `id` the form adds a client. */
  ClientForm: { id?: string } | undefined;
};

export const clientsScreens: ScreenTable<ClientsRoutes> = {
  Clients: { component: ClientsScreen },
  ClientDetail: { component: ClientDetailScreen },
  ClientForm: { component: ClientFormScreen, isModal: true },
};

export type ClientTab =
  'programs' | 'schedule' | 'intake' | 'notes' | 'renewal' | 'reports';

export type ClientsRoutes = {
  AddClient: { name: string; goal: string } | undefined;
  ClientInvite: { clientId: string };
  ClientDetail: { clientId: string; tab?: ClientTab };
};

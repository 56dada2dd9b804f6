export type ClientsRoutes = {
  AddClient: undefined;
  ClientDetail: {
    clientId: string;
    tab?: 'programs' | 'schedule' | 'intake' | 'notes' | 'renewal' | 'reports';
  };
};

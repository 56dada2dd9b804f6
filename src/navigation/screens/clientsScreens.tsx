export const clientsScreens = <></>;

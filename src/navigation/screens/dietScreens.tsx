export const dietScreens = <></>;

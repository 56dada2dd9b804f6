export const tiersScreens = <></>;

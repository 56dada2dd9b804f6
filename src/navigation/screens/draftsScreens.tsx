export const draftsScreens = <></>;

export const libraryScreens = <></>;

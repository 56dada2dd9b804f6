export const scheduleScreens = <></>;

export function useSessionStarter() {
  return {
    startSession: (_options: {
      programDayRef?: string;
      userId?: string;
    }): void => {},
    isStarting: false,
  };
}

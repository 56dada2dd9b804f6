/** The server's limits that several forms share. */
export const MAX_NAME_LENGTH = 100;
export const MAX_NOTE_LENGTH = 5000;
export const MAX_WEIGHT_KG = 1000;
export const MAX_REPS = 200;
export const MAX_REST_SECONDS = 15 * 60;

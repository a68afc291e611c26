import { DAY } from "../time";

/** Lengths are in characters, as `characterCount` counts them. */
export const MAX_NAME_LENGTH = 24;
export const MAX_FEEDBACK_LENGTH = 1000;

export const MAX_FRIENDS = 100;
export const MAX_SHARED_OFFERS = 16;
export const CODE_LIFETIME = DAY;

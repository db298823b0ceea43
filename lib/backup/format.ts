export const APP_NAME = 'voice-planner';
/** Raise this when an export gains something that an older app would drop or misread. */
export const FORMAT = 1;
/** Ten years of heavy use come to about 30 MB. */
export const MAX_FILE_MB = 150;

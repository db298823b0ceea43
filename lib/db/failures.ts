type Failure = { message?: string; cause?: unknown } | undefined;

/** SQLite's own words. drizzle wraps them in a message that quotes the user's values, which must not be matched. */
function rootMessage(error: unknown): string {
  const { message = '', cause } = (error as Failure) ?? {};
  return cause ? rootMessage(cause) : message;
}

export const isDamage = (error: unknown): boolean =>
  /disk image is malformed|file is not a database/.test(rootMessage(error));

export const isFullDisk = (error: unknown): boolean => /disk is full|quota/i.test(rootMessage(error));

// A page cannot open the browser's settings, so there is nothing to call here.
export const openSystemSettings: (() => Promise<void>) | undefined = undefined;
export const openAndroidSettings: ((action: string) => Promise<void>) | undefined = undefined;

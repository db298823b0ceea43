let held = false;

/** In a browser, a file that is still locked is opened by reloading the page. That waits while this is set. */
export function holdReload(hold: boolean): void {
  held = hold;
}

export const isReloadHeld = (): boolean => held;

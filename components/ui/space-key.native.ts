/** A phone presses the focused control by itself. */
export function pressWithSpace(): void {}

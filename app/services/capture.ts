export function startCaptureServices(): void {}

export function startDeviceServices(): void {}

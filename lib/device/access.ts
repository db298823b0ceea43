/** Whether the app may use a part of the device. `unsupported` means that the platform has no such part. */
export type Access = 'granted' | 'unasked' | 'denied' | 'unsupported';

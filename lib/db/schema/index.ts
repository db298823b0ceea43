export * from './captures';
export * from './device';
export * from './events';
export * from './facts';
export * from './logs';
export * from './money';
export * from './planning';
export * from './tasks';

export * from './draft';
export * from './find';
export * from './types';

export type { Db } from './connection';
export { read, watch } from './read';
export { reusing } from './reusing';
export { useDatabaseStatus, type DatabaseStatus } from './status';
export { useQuery } from './use-query';
export { forgetUndo, onChange, undo, write, type Tx } from './write';

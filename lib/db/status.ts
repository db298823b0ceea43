import { create } from 'zustand';

export const DATABASE_NAME = 'planner.db';

export type DatabaseStatus = 'opening' | 'other-tab' | 'open' | 'too-new' | 'unreadable';

export const useDatabaseStatus = create<{ status: DatabaseStatus }>(() => ({ status: 'opening' }));

import { create } from 'zustand';

export type Toast = { message: string; tone?: 'info' | 'error'; action?: { label: string; run: () => void } };

/** One toast at a time, so the Undo on screen is always the one that the database holds. */
export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export const showToast = (toast: Toast): void => useToast.setState({ toast });
export const hideToast = (): void => useToast.setState({ toast: null });

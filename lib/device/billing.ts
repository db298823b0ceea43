import { smallStorage } from './small-storage';

export type Product = { id: string; kind: 'subscription' | 'unlock'; title: string; price: string };

export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<void>;
  /** Answers whether an earlier purchase was found. */
  restore(): Promise<boolean>;
  isUnlocked(): Promise<boolean>;
}

const KEY = 'purchase';
const PRODUCTS: Product[] = [
  { id: 'supporter.monthly', kind: 'subscription', title: 'Supporter subscription', price: 'No charge' },
  { id: 'supporter.lifetime', kind: 'unlock', title: 'One-time unlock', price: 'No charge' },
];

/** The local version: it talks to no store and grants the unlock. */
export const billing: Billing = {
  getProducts: async () => PRODUCTS,
  purchase: (productId) => smallStorage.setItem(KEY, productId),
  restore: () => billing.isUnlocked(),
  isUnlocked: async () => (await smallStorage.getItem(KEY)) !== null,
};

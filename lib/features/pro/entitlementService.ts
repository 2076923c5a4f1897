import type { Entitlement, ProductId } from './entitlement';

export interface Offer {
  productId: ProductId;
  /** Ready to show, with its currency. */
  price: string;
  trialDays: number;
}

export interface EntitlementService {
  getOffers(): Promise<Offer[]>;
  /** A refusal throws `pro.refused`. A store that cannot be reached may never answer. */
  purchase(productId: ProductId): Promise<'purchased' | 'cancelled'>;
  restore(): Promise<Entitlement>;
  /** As of now: `isPro` is false once a subscription has run out. */
  current(): Entitlement;
}

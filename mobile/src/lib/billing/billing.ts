export interface Offer {
  price: string;
  /** What the buyer should know before subscribing. */
  terms: string;
}

export interface Entitlement {
  premium: boolean;
  expiresAt: number | null;
}

/** A store that sells Premium. Each call rejects, with the cause as its message, when the store fails. */
export interface Billing {
  getOffer(): Promise<Offer>;
  purchase(): Promise<'purchased' | 'cancelled'>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}

export interface BillingStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

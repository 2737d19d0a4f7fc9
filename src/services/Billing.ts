export interface Offer {
  /** Localized by the store, such as "$4.99". */
  price: string;
  /** ISO 8601 duration, such as "P1M". */
  period: string;
}

/** The store's evidence of a purchase. Only the server decides what it grants. */
export interface PurchaseProof {
  store: 'apple' | 'google';
  proof: string;
}

export type PurchaseResult =
  | {status: 'purchased'; purchase: PurchaseProof}
  | {status: 'pending' | 'cancelled'};

export interface Billing {
  /** The store's page for changing or cancelling a subscription. */
  manageUrl: string;
  /** Resolves to null when the store does not sell the subscription to this device. */
  getOffer(): Promise<Offer | null>;
  /** `accountId` is the user's UUID. Rejects when the store reports a failure. */
  purchase(accountId: string): Promise<PurchaseResult>;
  /** Resolves to the store account's active purchases. */
  restore(): Promise<PurchaseProof[]>;
  /** Reports renewals, approvals and each purchase that is not finished. Returns the unsubscriber. */
  onEntitlementChange(listener: (purchase: PurchaseProof) => void): () => void;
  /** Tells the store that the server has recorded `purchase`. */
  finish(purchase: PurchaseProof): Promise<void>;
}

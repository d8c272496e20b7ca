export type EntitlementStatus = 'none' | 'trial' | 'active' | 'expired';

export interface Entitlement {
  status: EntitlementStatus;
  trialEndsAt: string | null;
}

export interface Offer {
  /** The price is formatted by the store, with its currency. */
  price: string;
  period: 'month' | 'year';
}

export type PaidFeature = 'forecast' | 'lmra' | 'pdf' | 'export' | 'nearby';

/** A call that fails rejects and changes nothing. A purchase that the user cancels does not fail. */
export interface Billing {
  /** This call must work offline. */
  getEntitlement(): Promise<Entitlement>;
  /** Returns null while nothing is on sale. */
  getOffer(): Promise<Offer | null>;
  startTrial(): Promise<Entitlement>;
  purchase(): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  /** Returns the function that stops listening. */
  onChange(listener: () => void): () => void;
}

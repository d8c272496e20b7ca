import { createStore } from 'zustand';

import { entitlementAt, trialEnd } from '../app/src/rules/access';
import type { Billing, Entitlement, EntitlementStatus, Offer } from '../app/src/types/billing';

/** This app store lives in memory. It can be put in any state, and made to fail. */
export class FakeBilling implements Billing {
  offer: Offer | null = { price: '4,99 €', period: 'month' };
  /** Purchases and restores reject. */
  fails = false;
  /** A restore finds a subscription. */
  hasEarlierPurchase = false;

  private readonly entitlement = createStore<Entitlement>(() => ({
    status: 'none',
    trialEndsAt: null,
  }));

  setStatus(status: EntitlementStatus): void {
    this.entitlement.setState({
      status,
      trialEndsAt: status === 'trial' ? trialEnd(new Date()) : null,
    });
  }

  getEntitlement(): Promise<Entitlement> {
    return Promise.resolve(entitlementAt(this.entitlement.getState(), new Date()));
  }

  getOffer(): Promise<Offer | null> {
    return Promise.resolve(this.offer);
  }

  startTrial(): Promise<Entitlement> {
    if (this.entitlement.getState().status === 'none') this.setStatus('trial');

    return this.getEntitlement();
  }

  purchase(): Promise<Entitlement> {
    if (!this.fails) this.hasEarlierPurchase = true;

    return this.restore();
  }

  restore(): Promise<Entitlement> {
    if (this.fails) return Promise.reject(new Error('The store is switched to fail.'));
    if (this.hasEarlierPurchase) this.setStatus('active');

    return this.getEntitlement();
  }

  onChange(listener: () => void): () => void {
    return this.entitlement.subscribe(listener);
  }
}

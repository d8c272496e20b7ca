import { entitlementAt, trialEnd } from '../rules/access';
import type { Billing, Entitlement } from '../types/billing';
import type { Preferences } from '../types/settings';

const TRIAL_END_KEY = 'trialEndsAt';

/** This billing offers a real one-month trial, which is saved on the phone, and sells nothing. */
export class TrialOnlyBilling implements Billing {
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly preferences: Preferences,
    private readonly now: () => Date,
  ) {}

  async getEntitlement(): Promise<Entitlement> {
    const trialEndsAt = await this.preferences.getItem(TRIAL_END_KEY);

    return entitlementAt(
      { status: trialEndsAt === null ? 'none' : 'trial', trialEndsAt },
      this.now(),
    );
  }

  getOffer(): Promise<null> {
    return Promise.resolve(null);
  }

  async startTrial(): Promise<Entitlement> {
    if ((await this.getEntitlement()).status === 'none') {
      await this.preferences.setItem(TRIAL_END_KEY, trialEnd(this.now()));
      this.listeners.forEach((listener) => listener());
    }
    return this.getEntitlement();
  }

  purchase(): Promise<Entitlement> {
    return Promise.reject(new Error('Nothing is on sale.'));
  }

  restore(): Promise<Entitlement> {
    return this.getEntitlement();
  }

  onChange(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}

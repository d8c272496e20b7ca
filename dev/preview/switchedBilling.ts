import type { EntitlementStatus } from '../../app/src/types/billing';
import { FakeBilling } from '../FakeBilling';
import { readSwitch, watchSwitch } from './switches';

const STATUSES: EntitlementStatus[] = ['none', 'trial', 'active', 'expired'];

export function switchedBilling(): FakeBilling {
  const billing = new FakeBilling();
  const { offer } = billing;

  function applyEntitlement(): void {
    billing.setStatus(STATUSES.find((status) => status === readSwitch('entitlement')) ?? 'none');
  }

  function applyStore(): void {
    const store = readSwitch('store');
    billing.fails = store === 'fails';
    billing.hasEarlierPurchase = store === 'has a purchase';
    billing.offer = store === 'nothing on sale' ? null : offer;
  }

  applyEntitlement();
  applyStore();
  watchSwitch('entitlement', applyEntitlement);
  watchSwitch('store', applyStore);

  return billing;
}

import { useSettings } from '../../contexts/SettingsContext';
import { useAccess } from '../billing/useEntitlement';

/** The company is printed only on PDFs, so a user who cannot make them does not miss it. */
export function useIsCompanyMissing(): boolean {
  const { company } = useSettings();

  return useAccess('pdf').isAllowed && company.trim() === '';
}

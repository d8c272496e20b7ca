import { useServices } from '../contexts/ServicesContext';
import { useSettings } from '../contexts/SettingsContext';
import { useWording } from '../i18n/LocaleProvider';
import type { Stationery } from '../report/content';
import { findLogo } from '../storage/work/logo';

/** Gathers what every report is printed with, as it is at the moment of the call. */
export function useStationery(): () => Promise<Stationery> {
  const { workDb, printer, now } = useServices();
  const { company, companyContact, technician } = useSettings();
  const wording = useWording();

  return async () => ({
    ...wording,
    sender: { company, companyContact, technician },
    logo: await findLogo(workDb),
    fonts: await printer.readFonts(),
    createdAt: now().toISOString(),
  });
}

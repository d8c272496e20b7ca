import { useServices } from '../../contexts/ServicesContext';
import { useSettings } from '../../contexts/SettingsContext';
import { useLocalizer } from '../../i18n/LocaleProvider';
import type { ReportContext } from '../../report/content';
import { findLogo } from '../../storage/work/logo';

/** The returned function reads the current language, sender, logo and fonts for printing a report. */
export function useReportContext(): () => Promise<ReportContext> {
  const { workDb, printer, now } = useServices();
  const { company, companyContact, technician } = useSettings();
  const localizer = useLocalizer();

  return async () => ({
    ...localizer,
    sender: { company, companyContact, technician },
    logo: await findLogo(workDb),
    fonts: await printer.readFonts(),
    createdAt: now().toISOString(),
  });
}

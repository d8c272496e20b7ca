import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Turbine } from '@turmlog/contract';

import { useServices } from '../../contexts/ServicesContext';
import { findFarmNote } from '../../rules/farmNotes';
import { listNotedSites } from '../../storage/knownTurbines';
import { findSiteNotes, saveSiteNote } from '../../storage/work/siteNotes';
import type {
  FarmNote,
  FarmNoteField,
  NotedSite,
  SiteNoteField,
  SiteNotes,
} from '../../types/siteNotes';
import { useAutosavedText, type AutosavedText } from '../common/useAutosavedText';
import { queryKeys } from '../query/queryKeys';
import { useAppMutation } from '../query/useAppMutation';

export function useSiteNotes(turbineId: string | undefined): UseQueryResult<SiteNotes> {
  const { workDb } = useServices();

  return useQuery({
    queryKey: [...queryKeys.siteNotes, turbineId],
    queryFn: turbineId === undefined ? skipToken : () => findSiteNotes(workDb, turbineId),
  });
}

export function useNotedSites(): UseQueryResult<NotedSite[]> {
  const { directoryDb, workDb } = useServices();

  return useQuery({
    queryKey: [...queryKeys.siteNotes, 'sites'],
    queryFn: () => listNotedSites({ directoryDb, workDb }),
  });
}

export function useFarmNote(turbine: Turbine | undefined, field: FarmNoteField): FarmNote | null {
  const { data: sites = [] } = useNotedSites();

  return turbine ? findFarmNote(turbine, field, sites) : null;
}

export function useSiteNoteText(
  turbineId: string,
  field: SiteNoteField,
  saved: string,
): AutosavedText {
  const { workDb, now } = useServices();
  const save = useAppMutation({
    mutationKey: ['saveSiteNote'],
    mutationFn: (text: string) =>
      saveSiteNote(workDb, { turbineId, field, text: text.trim(), updatedAt: now().toISOString() }),
    invalidates: queryKeys.siteNotes,
  });

  return useAutosavedText(saved, save);
}

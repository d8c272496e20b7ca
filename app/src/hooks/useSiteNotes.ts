import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryKeys } from './queryKeys';
import { useSave } from './useSave';
import { useSavedText, type SavedText } from './useSavedText';
import { useServices } from '../contexts/ServicesContext';
import { findSiteNotes, saveSiteNote } from '../storage/work/siteNotes';
import type { SiteNoteField, SiteNotes } from '../types/siteNotes';

export function useSiteNotes(turbineId: string | undefined): UseQueryResult<SiteNotes> {
  const { workDb } = useServices();

  return useQuery({
    queryKey: [...queryKeys.siteNotes, turbineId],
    queryFn: turbineId === undefined ? skipToken : () => findSiteNotes(workDb, turbineId),
  });
}

export function useSiteNoteText(turbineId: string, field: SiteNoteField, saved: string): SavedText {
  const { workDb, now } = useServices();
  const save = useSave({
    write: (text: string) =>
      saveSiteNote(workDb, { turbineId, field, text: text.trim(), updatedAt: now().toISOString() }),
    refreshes: queryKeys.siteNotes,
  });

  return useSavedText(saved, save);
}

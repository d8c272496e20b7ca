import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryKeys } from './queryKeys';
import { useSave, type Save } from './useSave';
import { useSavedText, type SavedText } from './useSavedText';
import { useServices } from '../contexts/ServicesContext';
import { fitCaption, LONGEST_CAPTION } from '../rules/photos';
import { changePhoto, deletePhoto, listPhotos } from '../storage/work/photos';
import type { Finding, Photo } from '../types/photo';

export interface ShownPhoto extends Photo {
  uri: string;
}

export function usePhotos(jobId: string): UseQueryResult<ShownPhoto[]> {
  const { workDb, files } = useServices();

  return useQuery({
    queryKey: queryKeys.photos(jobId),
    queryFn: async () => {
      const photos = await listPhotos(workDb, jobId);

      return photos.map((photo) => ({ ...photo, uri: files.uriOf(photo.filePath) }));
    },
  });
}

export function useCaption({ id, jobId, caption }: Photo): SavedText {
  const { workDb } = useServices();
  const save = useSave({
    write: (text: string) => changePhoto(workDb, id, { caption: fitCaption(text).caption }),
    refreshes: queryKeys.photos(jobId),
  });

  return useSavedText(caption, save, (text) => fitCaption(text).length <= LONGEST_CAPTION);
}

export function useSetFinding({ id, jobId }: Photo): Save<Finding | null> {
  const { workDb } = useServices();

  return useSave({
    write: (finding) => changePhoto(workDb, id, { finding }),
    refreshes: queryKeys.photos(jobId),
  });
}

export function useDeletePhoto(photo: Photo, onDeleted: () => void): Save {
  const services = useServices();

  return useSave({
    write: () => deletePhoto(services, photo),
    refreshes: queryKeys.jobs,
    onSaved: onDeleted,
  });
}

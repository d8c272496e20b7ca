import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryKeys } from './queryKeys';
import { useAppMutation, type Mutation } from './useAppMutation';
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
  const save = useAppMutation({
    mutationKey: ['saveCaption'],
    mutationFn: (text: string) => changePhoto(workDb, id, { caption: fitCaption(text).caption }),
    invalidates: queryKeys.photos(jobId),
  });

  return useSavedText(caption, save, (text) => fitCaption(text).length <= LONGEST_CAPTION);
}

export function useSetFinding({ id, jobId }: Photo): Mutation<Finding | null> {
  const { workDb } = useServices();

  return useAppMutation({
    mutationKey: ['setFinding'],
    mutationFn: (finding) => changePhoto(workDb, id, { finding }),
    invalidates: queryKeys.photos(jobId),
  });
}

export function useDeletePhoto(photo: Photo, onDeleted: () => void): Mutation {
  const services = useServices();

  return useAppMutation({
    mutationKey: ['deletePhoto'],
    mutationFn: () => deletePhoto(services, photo),
    invalidates: queryKeys.jobs,
    onSuccess: onDeleted,
  });
}

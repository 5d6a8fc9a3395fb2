import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { getMe } from '@tcscan/contracts/account';
import {
  createGrade,
  getGrade,
  listGrades,
  type CardSide,
  type GradeReport,
} from '@tcscan/contracts/grades';
import { useEffect } from 'react';
import { invalidate, useApiMutation, useApiQuery } from '@/lib/api';
import { uploadPhoto, type Photo } from '@/lib/photo';

const POLL_MS = 500;

export type GradePhotos = Partial<Record<CardSide, Photo>>;

/** Uploads the photos and queues their grade. */
export function useSubmitGrade(
  cardId?: string,
): UseMutationResult<GradeReport, Error, GradePhotos & { front: Photo }> {
  const create = useApiMutation(createGrade, { quiet: true, invalidates: [getMe] });
  return useMutation({
    async mutationFn({ front, back }) {
      const [frontKey, backKey] = await Promise.all([
        uploadPhoto(front),
        back && uploadPhoto(back),
      ]);
      return create.mutateAsync({ body: { frontKey, backKey, cardId } });
    },
  });
}

/** Polls until the grade is done or has failed. */
export function useGradeReport(id?: string): UseQueryResult<GradeReport> {
  const query = useApiQuery(
    getGrade,
    { params: { id: id ?? '' } },
    {
      enabled: Boolean(id),
      refetchInterval: ({ state }) => (state.data?.status === 'pending' ? POLL_MS : false),
    },
  );
  const status = query.data?.status;
  useEffect(() => {
    if (status === 'done' || status === 'failed') void invalidate(getMe, listGrades);
  }, [id, status]);
  return query;
}

import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useId } from 'react';
import type { RecordReads } from '@/db/repository';
import { useRepository } from './use-repository';

/** The first part of the key of every read that a write outdates. */
export const RECORDS = 'records';

type Read<T> = (records: RecordReads) => Promise<T>;

/** A read that follows every write. A hidden screen waits until it is shown again, so a save costs one screen. */
export function useRecords<T>(key: readonly unknown[], read: Read<T>): UseQueryResult<T> {
  const repository = useRepository();
  return useQuery({
    queryKey: [RECORDS, ...key],
    queryFn: () => repository.read(read),
    subscribed: useIsFocused(),
    placeholderData: keepPreviousData,
  });
}

/** A read made once, when a form opens. It never comes from a cache, and never changes under the form. */
export function useSnapshot<T>(key: readonly unknown[], read: Read<T>): UseQueryResult<T> {
  const repository = useRepository();
  return useQuery({
    queryKey: ['snapshot', useId(), ...key],
    queryFn: () => repository.read(read),
    gcTime: 0,
  });
}

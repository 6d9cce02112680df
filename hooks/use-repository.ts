import { notifyManager, QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { claimDeviceStore } from '@/db/device-store';
import { createRepository, type Repository } from '@/db/repository';
import { newId } from '@/libs/ids';
import { provided } from './provided';

export const [RepositoryContext, useRepository] = provided<Repository>('The repository');

// A read from memory then reaches its screen before the first frame, which saves drawing that screen twice.
notifyManager.setScheduler((notify) => queueMicrotask(notify));

export const createQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      queries: {
        // Everything is local: a read must not wait for a network, and only our own writes outdate it.
        networkMode: 'always',
        staleTime: Infinity,
        refetchOnWindowFocus: false,
        // After one failed read iOS answers null, so a silent retry would only hide the cause.
        retry: false,
      },
    },
  });

export const useOpenedRepository = (): UseQueryResult<Repository> =>
  useQuery({
    queryKey: ['repository'],
    queryFn: async () => createRepository(await claimDeviceStore(), newId),
  });

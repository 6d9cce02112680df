import { deleteService } from '@/actions/services';
import { useAction } from '@/hooks/use-action';
import type { Service } from '@/rules/records';
import { confirm } from '../feedback/confirm';

/** Asks, then deletes. False if the householder declines. */
export function useDeleteService(): (service: Service) => Promise<boolean> {
  const act = useAction();
  return async ({ id, name, archived }) => {
    const message = `All its entries and payments are deleted too. This cannot be undone.${archived ? '' : ' To keep them, archive it instead.'}`;
    if (!(await confirm({ title: `Delete ${name}?`, message, accept: 'Delete', destructive: true })))
      return false;
    await act((context) => deleteService(context, id));
    return true;
  };
}

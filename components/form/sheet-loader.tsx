import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Loaded, Missing } from '../ui/loaded';
import { Sheet } from '../ui/sheet';

type Props<T> = {
  title: string;
  query: UseQueryResult<T>;
  missing: string;
  children: (data: NonNullable<T>) => ReactNode;
};

/** Opens a form on its stored record, or says why it cannot. */
export function SheetLoader<T>({ title, query, missing, children }: Props<T>): ReactNode {
  if (query.data !== undefined && query.data !== null) return children(query.data);
  // The read takes a moment only, and drawing a sheet twice would cost more than it shows.
  if (query.isPending) return null;
  return (
    <Sheet title={title}>
      <Loaded query={query} missing={missing} />
    </Sheet>
  );
}

export function MissingSheet({ title, text }: { title: string; text: string }): ReactNode {
  return (
    <Sheet title={title}>
      <Missing text={text} />
    </Sheet>
  );
}

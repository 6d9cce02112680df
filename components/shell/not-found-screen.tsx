import type { ReactNode } from 'react';
import { Missing } from '../ui/loaded';
import { Page } from '../ui/page';

export function NotFoundScreen(): ReactNode {
  return (
    <Page title="Not found" pushed>
      <Missing text="This link leads nowhere in the app." />
    </Page>
  );
}

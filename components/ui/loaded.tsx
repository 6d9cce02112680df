import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { problemText } from '@/hooks/problems';
import { usePalette } from '@/hooks/use-palette';
import { Button } from './button';
import { EmptyState } from './empty-state';
import { goBack } from './go-back';
import { layout } from './layout';
import { Notice } from './notice';

export function Waiting(): ReactNode {
  return (
    <View style={[layout.fill, layout.centre]}>
      <ActivityIndicator aria-label="Loading" color={usePalette().muted} />
    </View>
  );
}

export function RetryNotice({ text, onRetry }: { text: string; onRetry: () => void }): ReactNode {
  return (
    <Notice tone="danger" text={text}>
      <Button title="Try again" look="card" onPress={onRetry} />
    </Notice>
  );
}

/** For a link that leads nowhere. */
export function Missing({ text }: { text: string }): ReactNode {
  return (
    <EmptyState
      icon="help-circle"
      heading="Nothing here"
      hint={text}
      action={{ title: 'Go back', onPress: goBack }}
    />
  );
}

type Props<T> = {
  query: UseQueryResult<T>;
  /** What to say when the read finds no such record. */
  missing?: string;
  children?: (data: NonNullable<T>) => ReactNode;
};

/** A read's four outcomes. A failed refresh keeps the rows, and a failed read never poses as empty. */
export function Loaded<T>({ query, missing = '', children }: Props<T>): ReactNode {
  const { data, error, isPending, refetch } = query;
  return (
    <>
      {error && <RetryNotice text={problemText(error, 'read')} onRetry={() => void refetch()} />}
      {isPending && <Waiting />}
      {data === null && <Missing text={missing} />}
      {data !== null && data !== undefined && children?.(data)}
    </>
  );
}

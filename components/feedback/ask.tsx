import type { ReactNode } from 'react';
import { Alert } from 'react-native';
import type { Prompt } from './prompt';

export const ask = <T,>({ title, message, decline, replies }: Prompt<T>): Promise<T | null> =>
  new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: decline, style: 'cancel', onPress: () => resolve(null) },
        ...replies.map((reply, index) => ({
          text: reply.title,
          style: reply.destructive ? ('destructive' as const) : ('default' as const),
          isPreferred: index === replies.length - 1 && !reply.destructive,
          onPress: () => resolve(reply.value),
        })),
      ],
      { cancelable: true, onDismiss: () => resolve(null) },
    );
  });

/** A phone draws its own alerts. */
export const PromptHost = (): ReactNode => null;

import { useCallback, useRef, type ReactNode } from 'react';
import type { ScrollView, View } from 'react-native';
import { GUTTER } from '@/constants/sizes';
import { Notice } from '../ui/notice';
import { Sheet } from '../ui/sheet';
import { RevealContext } from './field';
import type { Form } from './use-form';

type Props = {
  title: string;
  form: Pick<Form<object>, 'failure' | 'refusals'>;
  onSave: () => void;
  saveTitle?: string;
  children: ReactNode;
};

/** Cancel, title and Save over a form. After a refused save it scrolls to the first field with a problem. */
export function FormSheet({
  title,
  form: { failure, refusals },
  onSave,
  saveTitle = 'Save',
  children,
}: Props): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const revealedAt = useRef(0);

  const reveal = useCallback(
    (field: View) => {
      if (revealedAt.current === refusals || !content.current) return;
      revealedAt.current = refusals;
      field.measureLayout(content.current, (_x, y) =>
        scroller.current?.scrollTo({ y: Math.max(0, y - GUTTER) }),
      );
    },
    [refusals],
  );

  return (
    <Sheet
      title={title}
      closeTitle="Cancel"
      confirm={{ title: saveTitle, onPress: onSave }}
      banner={failure !== null && <Notice tone="danger" text={failure} />}
      scrollRef={scroller}
      contentRef={content}
    >
      <RevealContext value={reveal}>{children}</RevealContext>
    </Sheet>
  );
}

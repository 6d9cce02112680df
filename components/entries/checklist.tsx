import type { ReactNode } from 'react';
import type { Subtask } from '@/rules/records';
import { AnyOf } from '../ui/choices';

type Props = { subtasks: Subtask[]; ticks: string[]; onTick: (subtaskId: string, done: boolean) => void };

export function Checklist({ subtasks, ticks, onTick }: Props): ReactNode {
  return (
    <AnyOf
      shape="box"
      options={subtasks.map(({ id, title }) => ({ value: id, title }))}
      values={ticks}
      onToggle={onTick}
    />
  );
}

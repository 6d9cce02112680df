import type { Outcome } from '@/actions/carry-out';
import type { ActionContext } from '@/actions/context';
import { useAction } from '@/hooks/use-action';
import { useFormats } from '@/hooks/use-preferences';
import type { Answer } from '@/rules/changes/question';
import { ask } from './ask';
import { promptFor, type Wording } from './question-text';

type AskingAction = (context: ActionContext, answer: Answer | undefined) => Promise<Outcome>;

/** Runs an action that may ask first. True once it is saved, and false if the householder declines. */
export function useAskingAction(): (
  action: AskingAction,
  wording: Wording,
  answer?: Answer,
) => Promise<boolean> {
  const act = useAction();
  const formats = useFormats();
  async function run(action: AskingAction, wording: Wording, answer?: Answer): Promise<boolean> {
    const question = await act((context) => action(context, answer));
    if (!question) return true;
    const fillGap = await ask(promptFor(question, wording, formats));
    return fillGap !== null && run(action, wording, { question, fillGap });
  }
  return run;
}

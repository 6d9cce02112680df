import { toast } from 'sonner-native';
import { undoChange, type Undoable } from '@/actions/entries';
import { useAction } from '@/hooks/use-action';
import { Button } from '../ui/button';
import { showFailure } from './toasts';

const TIME_TO_UNDO_MS = 7000;

export function useOfferUndo(): (text: string, change: Undoable) => void {
  const act = useAction();
  function offer(text: string, change: Undoable): void {
    function undo(): void {
      act((context) => undoChange(context, change)).then(() => toast.dismiss(id), showFailure);
    }
    const id = toast.success(text, {
      duration: TIME_TO_UNDO_MS,
      action: <Button title="Undo" onPress={undo} />,
    });
  }
  // After the frame that shows the change, since the first toast has to load the animation library.
  return (text, change) => void requestAnimationFrame(() => setTimeout(() => offer(text, change)));
}

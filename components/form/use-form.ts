import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import { problemText } from '@/hooks/problems';
import { sameData } from '@/libs/lists';
import { Refusal, type FieldProblems } from '@/rules/refusal';
import { confirm } from '../feedback/confirm';
import { goBack } from '../ui/go-back';

export type Form<Values> = {
  values: Values;
  set: (patch: Partial<Values>) => void;
  /** The props that tie an input to one of the values. */
  field: <Name extends keyof Values & string>(
    name: Name,
  ) => { value: Values[Name]; onChange: (value: Values[Name]) => void; problem: string | undefined };
  problems: FieldProblems;
  /** A problem that belongs to no field, such as a failed write. */
  failure: string | null;
  /** How many times a save has been refused. */
  refusals: number;
  /** Runs `job`, then `leave`, unless the job gives false. While one runs, further calls are ignored. */
  submit: (job: () => Promise<unknown>, leave?: () => void) => void;
};

type Trouble = Pick<Form<unknown>, 'problems' | 'failure' | 'refusals'>;

function troubleFrom(error: unknown): Omit<Trouble, 'refusals'> {
  const problems = error instanceof Refusal ? error.fields : {};
  return { problems, failure: Object.keys(problems).length > 0 ? null : problemText(error, 'write') };
}

/** A sheet's values and messages. Whatever goes wrong, the values stay, and leaving with changes asks first. */
export function useForm<Values extends object>(start: () => Values): Form<Values> {
  const navigation = useNavigation();
  const [initial] = useState(start);
  const [values, setValues] = useState(initial);
  const [trouble, setTrouble] = useState<Trouble>({ problems: {}, failure: null, refusals: 0 });
  const stage = useRef<'editing' | 'working' | 'done'>('editing');

  usePreventRemove(!sameData(values, initial), async ({ data }) => {
    const question = {
      title: 'Discard your changes?',
      accept: 'Discard',
      decline: 'Keep editing',
      destructive: true,
    };
    if (stage.current === 'done' || (await confirm(question))) navigation.dispatch(data.action);
  });

  function set(patch: Partial<Values>): void {
    setValues((old) => ({ ...old, ...patch }));
    setTrouble((old) => {
      const standing = Object.entries(old.problems).filter(
        ([path]) => !((path.split('.')[0] ?? path) in patch),
      );
      return standing.length === Object.keys(old.problems).length
        ? old
        : { ...old, problems: Object.fromEntries(standing) };
    });
  }

  function submit(job: () => Promise<unknown>, leave: () => void = goBack): void {
    if (stage.current !== 'editing') return;
    stage.current = 'working';
    job().then(
      (result) => {
        stage.current = result === false ? 'editing' : 'done';
        // A sheet that was closed during a slow save must not close the screen behind it too.
        if (result !== false && navigation.isFocused()) leave();
      },
      (error: unknown) => {
        stage.current = 'editing';
        setTrouble((old) => ({ ...troubleFrom(error), refusals: old.refusals + 1 }));
      },
    );
  }

  return {
    ...trouble,
    values,
    set,
    submit,
    field: (name) => ({
      value: values[name],
      onChange: (value) => set({ [name]: value } as unknown as Partial<Values>),
      problem: trouble.problems[name],
    }),
  };
}

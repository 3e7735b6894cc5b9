import { HISTORY_STEPS } from '@/constants/studio';

interface History<State> {
  past: readonly State[];
  present: State;
  future: readonly State[];
  /** What a control that is still moving shows. It becomes one step when it settles. */
  trial: { control: string; state: State } | null;
}

export type Edit<State> = (state: State) => State;

export const isSame = <State>(a: State, b: State): boolean =>
  a === b || JSON.stringify(a) === JSON.stringify(b);

export const startHistory = <State>(present: State): History<State> => ({
  past: [],
  present,
  future: [],
  trial: null,
});

export const shownIn = <State>({ trial, present }: History<State>): State =>
  trial ? trial.state : present;

/** A step that changes nothing is no step, and keeps what can be redone. */
function stepTo<State>(history: History<State>, next: State): History<State> {
  const { past, present, trial } = history;
  if (isSame(present, next)) return trial ? { ...history, trial: null } : history;
  return { ...startHistory(next), past: [...past, present].slice(-HISTORY_STEPS) };
}

export const settle = <State>(history: History<State>): History<State> =>
  stepTo(history, shownIn(history));

export function commit<State>(history: History<State>, edit: Edit<State>): History<State> {
  const settled = settle(history);
  return stepTo(settled, edit(settled.present));
}

/** Each trial of one control starts from the same state, so values passed on the way leave no trace. */
export function tryOut<State>(
  history: History<State>,
  control: string,
  edit: Edit<State>,
): History<State> {
  const base = history.trial?.control === control ? history : settle(history);
  return { ...base, trial: { control, state: edit(base.present) } };
}

export function undo<State>(history: History<State>): History<State> {
  const settled = settle(history);
  const { past, present, future } = settled;
  const previous = past.at(-1);
  if (previous === undefined) return settled;
  return { ...settled, past: past.slice(0, -1), present: previous, future: [present, ...future] };
}

export function redo<State>(history: History<State>): History<State> {
  const settled = settle(history);
  const [next, ...future] = settled.future;
  if (next === undefined) return settled;
  return { ...settled, past: [...settled.past, settled.present], present: next, future };
}

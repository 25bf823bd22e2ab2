import type { ProblemPath } from '@arzi/domain';

/** `editedPath` names the input that made the change, so that its keystrokes undo as one. */
export type Update<T> = (
  change: (value: T) => T,
  editedPath?: ProblemPath,
) => void;

/** One part of an immutable value: what an input shows, changes and finds its problems by. */
export interface Binding<T> {
  readonly value: T;
  readonly path: ProblemPath;
  /** Setting a property to undefined removes it. */
  setValue(value: T): void;
  update(change: (value: T) => T): void;
  select<Key extends keyof T & (string | number)>(key: Key): Binding<T[Key]>;
  /** Reads a missing value as `defaultValue`, and stores it on the first change. */
  withDefault(defaultValue: NonNullable<T>): Binding<NonNullable<T>>;
}

function replaceChild<T>(parent: T, key: keyof T, child: unknown): T {
  if (Array.isArray(parent)) {
    return parent.with(Number(key), child) as T;
  }
  const copy = { ...parent, [key]: child };
  if (child === undefined) {
    delete copy[key];
  }
  return copy;
}

export function createBinding<T>(
  value: T,
  update: Update<T>,
  path: ProblemPath = [],
): Binding<T> {
  return {
    value,
    path,
    setValue: nextValue => update(() => nextValue, path),
    update: change => update(change),
    select: key =>
      createBinding(
        value[key],
        (change, editedPath) =>
          update(
            parent => replaceChild(parent, key, change(parent[key])),
            editedPath,
          ),
        [...path, key],
      ),
    withDefault: defaultValue =>
      createBinding<NonNullable<T>>(
        value ?? defaultValue,
        (change, editedPath) =>
          update(current => change(current ?? defaultValue), editedPath),
        path,
      ),
  };
}

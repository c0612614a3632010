import { useCallback, useMemo } from 'react';
import { z } from 'zod';
import { saveDraft, useDraftStore } from '../services/storage/drafts';

const textSchema = z.string();

/**
 * State that is saved, encrypted, on every change. `schema` and `emptyValue` must be constants; setting
 * `emptyValue` deletes the draft. `name` is stored in the clear.
 */
export function useDraft<Value>(
  name: string,
  schema: z.ZodType<Value>,
  emptyValue: Value,
): [Value, (value: Value) => void] {
  const storedValue = useDraftStore((drafts) => drafts[name]);
  const value = useMemo(
    () => schema.safeParse(storedValue).data ?? emptyValue,
    [schema, storedValue, emptyValue],
  );
  const setValue = useCallback(
    (newValue: Value) => saveDraft(name, newValue === emptyValue ? undefined : newValue),
    [name, emptyValue],
  );
  return [value, setValue];
}

export function useTextDraft(name: string): [string, (text: string) => void] {
  return useDraft(name, textSchema, '');
}

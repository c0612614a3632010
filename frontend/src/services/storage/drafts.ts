import { t } from 'i18next';
import type { z } from 'zod';
import { create } from 'zustand';
import { useSessionStore } from '../../store/session';
import { showToast } from '../../store/toasts';
import type { EncryptedStore } from './encryptedStore';

const NAME_PREFIX = 'draft/';

/** Unsent input by draft name. All of it is loaded at sign-in, so a composer has its text on the first render. */
export const useDraftStore = create<Record<string, unknown>>(() => ({}));

export async function loadDrafts(store: EncryptedStore): Promise<void> {
  useDraftStore.setState(Object.fromEntries(await store.listItems(NAME_PREFIX)), true);
}

export function unloadDrafts(): void {
  useDraftStore.setState({}, true);
}

/** Returns undefined when there is no draft that matches `schema`. */
export function readDraft<Value>(name: string, schema: z.ZodType<Value>): Value | undefined {
  return schema.safeParse(useDraftStore.getState()[name]).data;
}

/** A `value` of undefined deletes the draft. */
export function saveDraft(name: string, value: unknown): void {
  const store = useSessionStore.getState().session?.store;
  if (!store) return;
  useDraftStore.setState({ [name]: value });
  const write =
    value === undefined ? store.removeItems([NAME_PREFIX + name]) : store.setItem(NAME_PREFIX + name, value);
  write.catch(() => showToast(t('common.draftNotSaved')));
}

export function countDrafts(): number {
  return Object.values(useDraftStore.getState()).filter((value) => value !== undefined).length;
}

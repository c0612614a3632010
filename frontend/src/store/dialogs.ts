import type { LucideIcon } from 'lucide-react-native';
import { create } from 'zustand';

export interface Confirmation {
  icon: LucideIcon;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface MenuItem {
  icon: LucideIcon;
  label: string;
  description?: string;
  isDestructive?: boolean;
  /** Runs once the menu has closed, so it can open another sheet or a system picker. */
  onSelect(): unknown;
}

export interface Menu {
  title?: string;
  message?: string;
  /** A false item is left out, which allows `isOwner && { … }`. */
  items: (MenuItem | false)[];
}

type DialogContent = { kind: 'confirmation'; confirmation: Confirmation } | { kind: 'menu'; menu: Menu };

/** The chosen menu item, true for Confirm, or false when the dialog was dismissed. */
export type DialogAnswer = MenuItem | boolean;

export type Dialog = DialogContent & { id: number; resolve(answer: DialogAnswer): void };

export const useDialogStore = create<{ dialog: Dialog | null }>(() => ({ dialog: null }));
let dialogCount = 0;

export function closeDialog(answer: DialogAnswer = false): void {
  useDialogStore.getState().dialog?.resolve(answer);
  useDialogStore.setState({ dialog: null });
}

function openDialog(content: DialogContent): Promise<DialogAnswer> {
  closeDialog();
  return new Promise((resolve) =>
    useDialogStore.setState({ dialog: { ...content, id: ++dialogCount, resolve } }),
  );
}

/** Asks in a sheet, and resolves once the sheet has closed. */
export async function askConfirmation(confirmation: Confirmation): Promise<boolean> {
  return (await openDialog({ kind: 'confirmation', confirmation })) === true;
}

/** Resolves with the chosen item, without running it, or with undefined when the menu was dismissed. */
export async function askMenuChoice(menu: Menu): Promise<MenuItem | undefined> {
  const answer = await openDialog({ kind: 'menu', menu });
  return typeof answer === 'object' ? answer : undefined;
}

export function showMenu(menu: Menu): void {
  void askMenuChoice(menu).then((item) => item?.onSelect());
}

import { useEffect, useId, type ReactNode } from 'react';
import { create } from 'zustand';
import { useDialogStore } from '../../store/dialogs';
import { useToastStore } from '../../store/toasts';
import { DialogSheet } from './DialogSheet';
import { ToastView } from './ToastView';

const useHostStore = create<{ hostIds: string[] }>(() => ({ hostIds: [] }));

/**
 * Shows the current dialog and toast. A native modal covers everything outside it, so the app and each open sheet
 * mount a host, and only the newest one draws. While that one `isClosing`, overlays wait for it to unmount.
 */
export function OverlayHost({ isClosing }: { isClosing?: boolean }): ReactNode {
  const hostId = useId();
  const isNewestHost = useHostStore(({ hostIds }) => hostIds.at(-1) === hostId);
  const { dialog } = useDialogStore();
  const { toast } = useToastStore();

  useEffect(() => {
    useHostStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () => useHostStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
  }, [hostId]);

  if (!isNewestHost || isClosing) return null;
  return (
    <>
      {toast && <ToastView toast={toast} />}
      {dialog && <DialogSheet key={dialog.id} dialog={dialog} />}
    </>
  );
}

import type { Message } from '@saanjh/contracts/chat/messages';
import { useMutation } from '@tanstack/react-query';
import { createContext, useContext, type ReactNode } from 'react';
import { PhotoViewer } from '../../components/media/PhotoViewer';
import { isTransientError } from '../../services/api/requestError';
import { claimView, closeView, downloadViewOncePhoto } from '../../services/chat/viewOnce';

const MAX_CLAIM_RETRY_COUNT = 4;

interface ViewOnceControls {
  openPhoto(message: Message): void;
  loadingMessageId: string | undefined;
}

const ViewOnceContext = createContext<ViewOnceControls | null>(null);

export function useViewOnce(): ViewOnceControls {
  const controls = useContext(ViewOnceContext);
  if (!controls) throw new Error('useViewOnce must be called inside ViewOnceProvider');
  return controls;
}

/** Downloads a view-once photo, claims the view, and only then shows it. It lives above the list, which recycles rows. */
export function ViewOnceProvider({ children }: { children: ReactNode }): ReactNode {
  // A gcTime of 0 drops the photo from the mutation cache as soon as the viewer closes.
  const downloadMutation = useMutation({ mutationFn: downloadViewOncePhoto, gcTime: 0 });
  const claimMutation = useMutation({
    mutationFn: claimView,
    gcTime: 0,
    // The server may have used the view although its response was lost; only a retry with this viewId recovers it.
    retry: (failureCount, error) => failureCount < MAX_CLAIM_RETRY_COUNT && isTransientError(error),
  });
  const isLoading = downloadMutation.isPending || claimMutation.isPending;
  const shownPhoto = claimMutation.isSuccess ? claimMutation.variables : undefined;

  function openPhoto(message: Message): void {
    if (!isLoading) downloadMutation.mutate(message, { onSuccess: (photo) => claimMutation.mutate(photo) });
  }

  function closePhoto(): void {
    if (shownPhoto) closeView(shownPhoto);
    downloadMutation.reset();
    claimMutation.reset();
  }

  return (
    <ViewOnceContext
      value={{ openPhoto, loadingMessageId: isLoading ? downloadMutation.variables?.id : undefined }}
    >
      {children}
      {shownPhoto && (
        <PhotoViewer isPrivate images={[{ source: { uri: shownPhoto.dataUri } }]} onClose={closePhoto} />
      )}
    </ViewOnceContext>
  );
}

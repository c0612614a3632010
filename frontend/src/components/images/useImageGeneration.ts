import type { Photo } from '@saanjh/contracts/media/media';
import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { getErrorMessage } from '../../i18n/errorMessages';
import { reportUnexpectedError } from '../../services/errorReports';
import { createAiImage, type ImageRequest } from '../../services/studio/images';

export interface ImageGeneration {
  /** The latest result. It stays when a later attempt fails or is cancelled. */
  photo: Photo | null;
  isGenerating: boolean;
  errorMessage: string | null;
  generateImage(request: ImageRequest): void;
  cancelGeneration(): void;
  discardResult(): void;
}

export function useImageGeneration(): ImageGeneration {
  const [photo, setPhoto] = useState<Photo | null>(null);
  const controllerRef = useRef<AbortController>(null);
  const mutation = useMutation({
    mutationFn(request: ImageRequest) {
      controllerRef.current = new AbortController();
      return createAiImage(request, controllerRef.current.signal);
    },
    onError: reportUnexpectedError,
  });
  useEffect(() => () => controllerRef.current?.abort(), []);

  function showResult(newPhoto: Photo): void {
    setPhoto(newPhoto);
    AccessibilityInfo.announceForAccessibility(t('studio.image.ready'));
  }

  function cancelGeneration(): void {
    controllerRef.current?.abort();
    mutation.reset();
  }

  return {
    photo,
    isGenerating: mutation.isPending,
    errorMessage: mutation.isError ? getErrorMessage(mutation.error) : null,
    generateImage: (request) => mutation.mutate(request, { onSuccess: showResult }),
    cancelGeneration,
    discardResult() {
      cancelGeneration();
      setPhoto(null);
    },
  };
}

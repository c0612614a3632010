import type { Photo } from '@saanjh/contracts/media/media';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTextDraft } from '../../hooks/useDraft';
import type { LocalPhoto } from '../../platform/files';
import { discardLocalFile } from '../../services/media/localFiles';
import { showReportSheet } from '../../store/reportSheet';
import { useTheme } from '../../theme/ThemeProvider';
import { SegmentedControl } from '../controls/SegmentedControl';
import { Sheet } from '../overlays/Sheet';
import { ImageProgress, PromptSuggestions, SourcePhotoPicker } from './ImagePlaceholders';
import { PreviewFrame, ResultPreview, SourcePhotoPreview } from './ImagePreviews';
import { IMAGE_MODES, ImageSheetFooter, type ImageMode } from './ImageSheetFooter';
import { useImageGeneration } from './useImageGeneration';

interface ImageSheetProps {
  /** Each screen has its own, so that a prompt typed behind the lock appears nowhere else. */
  draftName: string;
  isVisible: boolean;
  onClose(): void;
  /** Runs once the sheet has closed. */
  onUse(photo: Photo): void;
}

/** Creates an image or edits a photo. Each mode keeps its prompt and result while the sheet is closed. */
export function ImageSheet({ draftName, isVisible, onClose, onUse }: ImageSheetProps): ReactNode {
  const { isLargeText } = useTheme();
  const { t } = useTranslation();
  const [mode, setMode] = useState<ImageMode>('create');
  const [prompt, setPrompt] = useTextDraft(`${draftName}/${mode}`);
  const [pickedPhoto, setPickedPhoto] = useState<LocalPhoto | null>(null);
  const generationsByMode = { create: useImageGeneration(), edit: useImageGeneration() };
  const actionAfterClose = useRef<() => void>(null);
  const generation = generationsByMode[mode];
  const sourcePhoto = mode === 'edit' ? pickedPhoto : null;

  useEffect(() => () => discardLocalFile(pickedPhoto), [pickedPhoto]);

  function closeAndRun(action: () => void): void {
    actionAfterClose.current = action;
    onClose();
  }

  function handleHidden(): void {
    actionAfterClose.current?.();
    actionAfterClose.current = null;
  }

  function deliverPhoto(photo: Photo): void {
    onUse(photo);
    generation.discardResult();
    setPrompt('');
    setPickedPhoto(null);
  }

  function reportPhoto({ key }: Photo): void {
    showReportSheet({ targetType: 'ai_image', targetId: key, onSubmit: generation.discardResult });
  }

  function renderPreview(): ReactNode {
    const { photo, isGenerating, discardResult } = generation;
    if (isGenerating) return <ImageProgress />;
    if (photo)
      return (
        <ResultPreview
          photo={photo}
          onReport={() => closeAndRun(() => reportPhoto(photo))}
          onDiscard={discardResult}
        />
      );
    if (sourcePhoto) return <SourcePhotoPreview photo={sourcePhoto} onRemove={() => setPickedPhoto(null)} />;
    if (mode === 'edit') return <SourcePhotoPicker onPick={(photos) => setPickedPhoto(photos[0] ?? null)} />;
    return <PromptSuggestions onSelect={setPrompt} />;
  }

  const footer = (
    <ImageSheetFooter
      mode={mode}
      request={{ prompt, sourcePhoto }}
      generation={generation}
      onChangePrompt={setPrompt}
      onUse={(photo) => closeAndRun(() => deliverPhoto(photo))}
    />
  );
  return (
    <Sheet
      isVisible={isVisible}
      title={t('studio.image.title')}
      footer={!isLargeText && footer}
      onClose={onClose}
      onHidden={handleHidden}
    >
      <SegmentedControl
        options={IMAGE_MODES.map((value) => ({ value, label: t(`studio.image.${value}.title`) }))}
        value={mode}
        onChange={setMode}
      />
      <PreviewFrame photo={generation.photo ?? sourcePhoto}>{renderPreview()}</PreviewFrame>
      {/* At this text size a fixed footer would fill the sheet, so it scrolls with the image. */}
      {isLargeText && footer}
    </Sheet>
  );
}

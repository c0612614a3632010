import type { ReactNode } from 'react';
import { PhotoViewerHost } from '../media/PhotoViewerHost';
import { ReportSheetHost } from '../reports/ReportSheet';

export function SocialOverlays(): ReactNode {
  return (
    <>
      <PhotoViewerHost />
      <ReportSheetHost />
    </>
  );
}

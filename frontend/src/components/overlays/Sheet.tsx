import type { ReactNode } from 'react';
import { OverlayHost } from './OverlayHost';
import { SheetFrame, type SheetProps } from './SheetFrame';

export function Sheet(props: SheetProps): ReactNode {
  return <SheetFrame {...props} overlay={<OverlayHost isClosing={!props.isVisible} />} />;
}

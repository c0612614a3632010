import { findTextEntities } from '@saanjh/contracts/posts/textEntities';
import type { ReactNode } from 'react';
import { MemberText } from '../text/MemberText';
import { renderEntityLinks } from '../text/renderEntityLinks';
import type { TextProps } from '../text/Text';

function renderEntities(text: string): ReactNode {
  return renderEntityLinks(text, findTextEntities(text), { color: 'primary' });
}

/** The text of a post or a comment, with tappable hashtags and links. */
export function PostText(props: { text: string } & Pick<TextProps, 'variant' | 'selectable'>): ReactNode {
  return <MemberText renderRun={renderEntities} {...props} />;
}

import type { LanguageCode } from '@saanjh/contracts/languages';
import escapeHtml from 'escape-html';
import type { WebPage } from './pageIndex';

interface GuideSection {
  heading: string;
  text: string;
  /** `scene` holds the words from which the illustration is drawn. */
  figure?: { caption: string; scene: string };
}

export interface Guide {
  title: string;
  sections: GuideSection[];
}

/** A fictional website. */
export interface GuideSite {
  name: string;
  language: LanguageCode;
  accentColor: string;
  guides: Guide[];
}

const STYLES = `
  body { margin: 0; background: #fffdf8; color: #2b2530; font: 18px/1.65 Georgia, 'Noto Serif', serif; }
  nav { padding: 14px 20px; background: var(--accent); color: #fff; font: 600 15px/1.5 system-ui, sans-serif; }
  article { max-width: 640px; margin: 0 auto; padding: 8px 20px 48px; }
  h1 { font-size: 30px; line-height: 1.3; }
  h2 { margin: 32px 0 0; color: var(--accent); font: 600 19px/1.5 system-ui, sans-serif; }
  p { margin: 8px 0; }
  figure { margin: 20px 0; }
  img { width: 100%; height: auto; border-radius: 12px; }
  figcaption { color: #6b6270; font: 14px/1.5 system-ui, sans-serif; }`;

function renderSection({ heading, text, figure }: GuideSection): string {
  const figureHtml = figure
    ? `<figure><img src="/figures/${encodeURIComponent(figure.scene)}.jpg" alt="" width="960" height="640">
       <figcaption>${escapeHtml(figure.caption)}</figcaption></figure>`
    : '';
  return `<h2>${escapeHtml(heading)}</h2><p>${escapeHtml(text)}</p>${figureHtml}`;
}

export function renderGuidePage(site: GuideSite, { title, sections }: Guide): WebPage {
  const html = `<!doctype html>
    <html lang="${site.language}" style="--accent: ${site.accentColor}">
    <head>
      <meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
      <title>${escapeHtml(title)}</title><style>${STYLES}</style>
    </head>
    <body>
      <nav>${escapeHtml(site.name)}</nav>
      <article><h1>${escapeHtml(title)}</h1>${sections.map(renderSection).join('\n')}</article>
    </body>
    </html>`;
  return { title, html };
}

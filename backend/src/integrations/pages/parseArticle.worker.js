// @ts-check
// JavaScript that imports only packages, so that a worker thread loads it with no TypeScript loader.
import { Readability } from '@mozilla/readability';
import { decodeBuffer } from 'encoding-sniffer';
import { parseHTML } from 'linkedom';
import { parse, serialize } from 'parse5';

/** @import { Article, PageBlock, PageImage, ParseRequest } from './pageFetcher' */
/** @typedef {import('linkedom').HTMLElement} Element */

const MAX_TEXT_LENGTH = 200_000;
const MAX_LABEL_LENGTH = 160;
const MAX_IMAGE_COUNT = 4;
const MAX_IMAGE_URL_LENGTH = 1000;
const MIN_IMAGE_WIDTH = 150;

const BLOCK_TAG = /^(p|div|section|article|blockquote|pre|li|dt|dd|tr|caption|figcaption|br|hr)$/;
const HEADING_TAG = /^h[1-6]$/;
const TABLE_CELL_TAG = /^t[dh]$/;
const NON_CONTENT_SELECTOR = 'script, style, template, svg, nav, [hidden]';

/** @param {string} text */
function collapseWhitespace(text) {
  return text.replace(/\s+/g, ' ').trim();
}

/** @param {string | null | undefined} text */
function createLabel(text) {
  return collapseWhitespace(text ?? '')
    .slice(0, MAX_LABEL_LENGTH)
    .toWellFormed();
}

/**
 * parse5 first repairs omitted and misplaced tags as a browser does, which linkedom does not.
 * @param {string} html
 */
function parseDocument(html) {
  return parseHTML(serialize(parse(html))).document;
}

/**
 * A page's own footnote number would read as a citation marker if the model copied it.
 * @param {Element} element
 */
function isFootnoteMarker(element) {
  return element.localName === 'sup' && element.textContent.trim().startsWith('[');
}

/** @param {Element} root */
function collectBlocks(root) {
  /** @type {PageBlock[]} */
  const blocks = [];
  let heading = '';
  let pendingText = '';

  function endBlock() {
    const text = collapseWhitespace(pendingText);
    if (text) blocks.push({ heading, text });
    pendingText = '';
  }

  /** @param {Element} node */
  function visitNode(node) {
    if (node.nodeType === node.TEXT_NODE) pendingText += node.textContent;
    if (node.nodeType !== node.ELEMENT_NODE || isFootnoteMarker(node)) return;

    const tag = node.localName.toLowerCase();
    if (HEADING_TAG.test(tag)) {
      endBlock();
      heading = createLabel(node.textContent);
      return;
    }
    if (BLOCK_TAG.test(tag)) endBlock();
    if (TABLE_CELL_TAG.test(tag) && node.previousElementSibling) pendingText += ' · ';
    node.childNodes.forEach(visitNode);
    if (BLOCK_TAG.test(tag)) endBlock();
  }

  visitNode(root);
  endBlock();
  return blocks;
}

/**
 * Keeps captioned pictures, which leaves out icons, spacers and tracking pixels.
 * @param {Element} root
 * @param {string} pageUrl
 */
function collectImages(root, pageUrl) {
  /** @type {PageImage[]} */
  const images = [];
  for (const image of root.querySelectorAll('img[src]')) {
    const source = image.getAttribute('src');
    const figureCaption = image.closest('figure')?.querySelector('figcaption')?.textContent;
    const caption = createLabel(figureCaption || image.getAttribute('alt'));
    const isSmall = Number(image.getAttribute('width') || NaN) < MIN_IMAGE_WIDTH;
    if (!caption || isSmall || !URL.canParse(source, pageUrl)) continue;

    const { href, protocol, pathname } = new URL(source, pageUrl);
    if (protocol.startsWith('http') && !pathname.endsWith('.svg') && href.length <= MAX_IMAGE_URL_LENGTH) {
      images.push({ url: href, caption });
    }
  }
  return images.slice(0, MAX_IMAGE_COUNT);
}

/** @param {PageBlock[]} blocks */
function limitTextLength(blocks) {
  let remainingLength = MAX_TEXT_LENGTH;
  return blocks.flatMap((block) => {
    const text = block.text.slice(0, remainingLength);
    remainingLength -= text.length;
    return text ? [{ ...block, text }] : [];
  });
}

/**
 * @param {ParseRequest} request
 * @returns {Article}
 */
export default function parseArticle({ url, bytes, isHtml, charset }) {
  const text = decodeBuffer(Buffer.from(bytes), {
    transportLayerEncodingLabel: charset,
    defaultEncoding: 'utf-8',
  });
  if (!isHtml) {
    const blocks = text
      .split(/\n\s*\n/)
      .map((paragraph) => ({ heading: '', text: collapseWhitespace(paragraph) }));
    return { title: '', blocks: limitTextLength(blocks), images: [] };
  }

  const document = parseDocument(text);
  for (const element of document.querySelectorAll(NON_CONTENT_SELECTOR)) element.remove();
  const article = new Readability(document, { serializer: (node) => /** @type {Element} */ (node) }).parse();
  if (!article?.content) return { title: '', blocks: [], images: [] };
  return {
    title: createLabel(article.title),
    blocks: limitTextLength(collectBlocks(article.content)),
    images: collectImages(article.content, url),
  };
}

import { decodeHTMLStrict } from "entities/decode";

/** The Community Health Toolkit's way to satisfy converters that demand a label. */
const EMPTY_LABEL = "NO_LABEL";
const MARKUP_CHARACTER_PATTERN = /[<&#[]/;
const MAX_EMPHASIS_DEPTH = 2;

// Only these count as tags, so "<5 years" and "<name of child>" stay text.
const TAG_NAMES =
  "a|b|big|blockquote|body|br|center|code|div|em|font|h[1-6]|hr|html|i|img|li|mark|ol|p|pre|s|small|span|strike|strong|sub|sup|table|tbody|td|th|thead|tr|u|ul";
const TAG_PATTERN = new RegExp(String.raw`<\/?(${TAG_NAMES})(?:\s+[\w-]+\s*=[^<>]*|\s*\/?)>`, "gi");
const EMPHASIS_PATTERN = /<(b|strong|h[1-6]|i|em)(?:\s[^<>]*)?>((?:(?!<\1[\s>])[^])*?)<\/\1\s*>/gi;
const HTML_LINK_PATTERN = /<a\s[^<>]*?href\s*=\s*["']([^"'<>]*)["'][^<>]*>([^<]*)<\/a\s*>/gi;
const MARKDOWN_LINK_PATTERN = /\[([^[\]]*)\]\(((?:https?:|mailto:|tel:)[^\s()]*)\)/g;
const HEADING_PATTERN = /^(?:#{2,6} +|# +(?=\p{Lu}|<|\*))(.+)$/gmu;
const LINE_TAG_PATTERN = /^(?:blockquote|div|h[1-6]|hr|ol|p|pre|table|tr|ul)$/i;
const LOSSLESS_TAG_PATTERN = /^<\/?(?:b|strong|i|em|br|p|div|li|ul|html|body)\s*\/?>$/i;

/** A delimiter must touch the text that it styles, and does not span lines. */
function addEmphasis(text: string, delimiter: string): string {
  return text.replace(/\S(?:.*\S)?/g, (line) => delimiter + line + delimiter);
}

function convertEmphasis(_element: string, tagName: string, content: string): string {
  if (/^h/i.test(tagName)) return `<p>${addEmphasis(content, "**")}</p>`;
  return addEmphasis(content, /^(?:i|em)$/i.test(tagName) ? "*" : "**");
}

function convertLink(label: string, url: string): string {
  return label.trim() === "" || label === url ? url : `${label} (${url})`;
}

function convertTag(tag: string, tagName: string): string {
  const isClosing = tag.startsWith("</");
  if (/^br$/i.test(tagName)) return "\n";
  if (/^li$/i.test(tagName)) return isClosing ? "" : "\r• ";
  if (/^t[dh]$/i.test(tagName)) return isClosing ? " " : "";
  // "\r" marks the edge of a block. Adjacent ones become one line break.
  return LINE_TAG_PATTERN.test(tagName) ? "\r" : "";
}

/** Turns simple HTML and ODK's Markdown into what a label can hold: bold, italic and line breaks. */
export function convertMarkup(source: string): string {
  if (source === EMPTY_LABEL) return "";
  if (!MARKUP_CHARACTER_PATTERN.test(source)) return source;
  let text = source
    .replace(HEADING_PATTERN, (_line, heading: string) => `<b>${heading.replaceAll("**", "")}</b>`)
    .replace(MARKDOWN_LINK_PATTERN, (_link, label: string, url: string) => convertLink(label, url))
    .replace(HTML_LINK_PATTERN, (_link, url: string, label: string) => convertLink(label, url));
  for (let depth = 0; depth < MAX_EMPHASIS_DEPTH; depth++)
    text = text.replace(EMPHASIS_PATTERN, convertEmphasis);
  text = text
    .replace(TAG_PATTERN, convertTag)
    .replace(/\s+/g, (space) => (space.includes("\r") ? "\n" : space));
  return decodeHTMLStrict(text).trim();
}

/** Whether `convertMarkup` loses formatting other than bold, italic and line breaks. */
export function hasUnsupportedMarkup(source: string): boolean {
  if (!MARKUP_CHARACTER_PATTERN.test(source)) return false;
  return (
    source.search(HEADING_PATTERN) >= 0 ||
    source.search(MARKDOWN_LINK_PATTERN) >= 0 ||
    (source.match(TAG_PATTERN) ?? []).some((tag) => !LOSSLESS_TAG_PATTERN.test(tag))
  );
}

/** The inverse of `convertMarkup`. Text that nothing would convert stays readable in its cell. */
export function escapeMarkup(text: string): string {
  if (convertMarkup(text) === text) return text;
  return text.replace(/[<&#[]|^N(?=O_LABEL$)/g, (character) => `&#${character.charCodeAt(0)};`);
}

// The subset of Markdown that a reply is shown with. Anything else, HTML included, stays text.

export interface ReplySpan {
  text: string;
  isBold: boolean;
}

export interface ReplyBlock {
  /** "•" or "2." for a list item, null for a paragraph. */
  marker: string | null;
  isIndented: boolean;
  spans: ReplySpan[];
}

const BULLET = /^[-*•]\s+/;
// Two digits at most, so that a sentence starting "2027. " is no list item.
const ITEM_NUMBER = /^(\d{1,2})[.)]\s+/;
const HEADING = /^#{1,6}\s+/;
const BLANK_LINE_OR_RULE = /^[\s*_-]*$/;
const INDENTATION = /^(\t| {2})/;
const BOLD = /\*\*(.+?)\*\*/;
const LINK = /\[([^[\]]+)\]\(([^()\s]+)\)/g;

function parseSpans(content: string, isHeading = false): ReplySpan[] {
  return (
    content
      .replace(LINK, '$1 ($2)')
      // `split` puts the captured group at each odd index.
      .split(BOLD)
      .map((text, index) => ({text, isBold: isHeading || index % 2 === 1}))
      .filter(({text}) => text !== '')
  );
}

function parseLine(line: string): ReplyBlock {
  const content = line.trim();
  const isIndented = INDENTATION.test(line);
  const itemNumber = ITEM_NUMBER.exec(content)?.[1];
  if (itemNumber !== undefined) {
    return {
      marker: `${itemNumber}.`,
      isIndented,
      spans: parseSpans(content.replace(ITEM_NUMBER, '')),
    };
  }
  if (BULLET.test(content)) {
    return {marker: '•', isIndented, spans: parseSpans(content.replace(BULLET, ''))};
  }
  const spans = parseSpans(content.replace(HEADING, ''), HEADING.test(content));
  return {marker: null, isIndented, spans};
}

export function parseReply(text: string): ReplyBlock[] {
  return text
    .split('\n')
    .filter(line => !BLANK_LINE_OR_RULE.test(line))
    .map(parseLine);
}

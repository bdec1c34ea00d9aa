type Line = string | null | false;

/** Joins paragraphs of lines into a chat message, leaving out absent lines and empty paragraphs. */
export function joinParagraphs(...paragraphs: Line[][]): string {
  return paragraphs
    .map(lines => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}

/** WhatsApp's markup for bold text. */
export function formatBold(text: string): string {
  return `*${text}*`;
}

/** Returns the lines of a bulleted list under `title`, or none if `items` is empty. */
export function formatBulletList(title: string, items: Line[]): string[] {
  const bullets = items.filter(Boolean).map(item => `• ${item}`);
  return bullets.length === 0 ? [] : [formatBold(title), ...bullets];
}

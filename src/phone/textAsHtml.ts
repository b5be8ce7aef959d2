/** HTML that shows exactly this text, with its line breaks and runs of spaces. */
export function textAsHtml(text: string): string {
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;')
    .replace(/ (?= )/g, '&nbsp;')
    .replace(/\n/g, '<br>');
}

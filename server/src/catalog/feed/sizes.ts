/** In lower-case text, "9 1/2" and "9½" become 9.5, and "32 × 30", "32/30" and "32w 30l" become 32x30. */
export function plainMeasures(text: string): string {
  return text
    .replace(/(?<=\d)(?: ?1⁄2|[ -]1\/2\b)/g, '.5')
    .replace(/\b(\d\d) ?w[ ,/x×]*(\d\d) ?l\b/g, '$1x$2')
    .replace(/\bw ?(\d\d)[ ,/x×]*l ?(\d\d)\b/g, '$1x$2')
    .replace(/\b([2-5]\d) ?\/ ?([23]\d)\b/g, '$1x$2')
    .replace(/(?<=\d) ?[x×] ?(?=\d)/g, 'x');
}

/** "M", "medium" and "Men's size M" are one size, as are "XXL" and "2XL", or "9.5" and "US 9 1/2". */
export function sizeKeyOf(size: string): string {
  const plain = plainMeasures(size.normalize('NFKC').toLowerCase().replace(/['’]/g, '').replace(/\s+/g, ' '));
  const key = plain
    .replace(/(?<![a-z])(?:size|sz|us|(?:wo)?m[ae]ns?|ladies|unisex|adult)(?![a-z])\.?/g, '')
    .replace(/(?<=\d),(?=5\b)/, '.')
    .replace(/[\s:,()-]|\.0\b/g, '')
    .replace(/extra/g, 'x')
    .replace(/small$/, 's')
    .replace(/med(?:ium)?$/, 'm')
    .replace(/large$/, 'l')
    .replace(/^([2-5])x(?=[sl]$)/, (_, count: string) => 'x'.repeat(Number(count)));
  return key || plain.trim();
}

/** "M", "medium" and "Size M" are one size, as are "XXL" and "2XL", or "32x30" and "32 × 30". */
export function sizeKeyOf(size: string): string {
  return size
    .normalize('NFKC')
    .toLowerCase()
    .replace(/^\s*size\b|[\s:-]/g, '')
    .replace('×', 'x')
    .replace(/extra/g, 'x')
    .replace(/small$/, 's')
    .replace(/med(?:ium)?$/, 'm')
    .replace(/large$/, 'l')
    .replace(/^([2-5])x(?=[sl]$)/, (_, count: string) => 'x'.repeat(Number(count)));
}

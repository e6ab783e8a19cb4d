export function getDigits(text: string): string {
  return text.replace(/\D/g, '');
}

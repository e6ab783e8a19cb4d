/** Returns the first letter or digit of the first and last words of `name`. */
export function getInitials(name: string): string {
  const initials = name
    .normalize('NFC')
    .split(/\s+/)
    .flatMap((word) => word.match(/[\p{L}\p{N}]/u)?.[0] ?? []);
  const selectedInitials = initials.filter(
    (_, index) => index === 0 || index === initials.length - 1,
  );

  // A name without letters, such as an emoji, shows its first character.
  return selectedInitials.join('').toUpperCase() || ([...name.trim()][0] ?? '');
}

import type { KeyCombination } from '@/platform/desktop-window';

export const SHORTCUTS = {
  search: { key: 'k', hasPrimaryModifier: true },
  newChat: { key: 'k', hasPrimaryModifier: true, hasShift: true },
  previousChat: { key: 'arrowup', hasAlt: true },
  nextChat: { key: 'arrowdown', hasAlt: true },
  previousSection: { key: 'arrowup', hasAlt: true, hasShift: true },
  nextSection: { key: 'arrowdown', hasAlt: true, hasShift: true },
  send: { key: 'enter' },
  close: { key: 'escape' },
  showShortcuts: { key: '/', hasPrimaryModifier: true },
} satisfies Record<string, KeyCombination>;

export type ShortcutName = keyof typeof SHORTCUTS;

export type HapticKind = 'light' | 'selection' | 'success' | 'error';

export interface Haptics {
  play(kind: HapticKind): void;
}

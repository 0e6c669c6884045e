export type HapticKind = 'drop' | 'snap' | 'select' | 'success' | 'warning';

export interface Haptics {
  trigger(kind: HapticKind): void;
}

export interface Haptics {
  trigger(feedback: 'selection' | 'success'): void;
}

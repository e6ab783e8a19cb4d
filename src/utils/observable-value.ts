import { createEmitter, type Unsubscribe } from './emitter';

export interface ObservableValue<Value> {
  get(): Value;
  set(value: Value): void;
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

/** Holds a value and notifies listeners only when it changes. */
export function createObservableValue<Value>(
  initialValue: Value,
): ObservableValue<Value> {
  const changes = createEmitter<Value>();
  let currentValue = initialValue;

  return {
    get: () => currentValue,
    set(value) {
      if (value !== currentValue) {
        currentValue = value;
        changes.emit(value);
      }
    },
    subscribe: changes.subscribe,
  };
}

type Listener<Value> = (value: Value) => void;

export function createEmitter<Value>() {
  const listeners = new Set<Listener<Value>>();
  return {
    hasListeners: (): boolean => listeners.size > 0,
    emit: (value: Value): void => listeners.forEach((listener) => listener(value)),
    subscribe: (listener: Listener<Value>): (() => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

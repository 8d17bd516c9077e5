/** The subscribers of an `Observable`, or of an event that carries `Values`. */
export const createListeners = <Values extends unknown[] = []>() => {
  const listeners = new Set<(...values: Values) => void>();

  return {
    subscribe: (listener: (...values: Values) => void) => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    notifyAll: (...values: Values) =>
      listeners.forEach(listener => listener(...values)),
  };
};

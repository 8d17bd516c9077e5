export const createListeners = () => {
  const listeners = new Set<() => void>();

  return {
    subscribe: (listener: () => void) => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    notifyAll: () => listeners.forEach(listener => listener()),
  };
};

/** Undoes a subscription, or ends something that was started. */
export type Stop = () => void;

export const stopAll =
  (...stops: Stop[]): Stop =>
  () =>
    stops.forEach((stop) => stop());

export function createListeners<Args extends unknown[] = []>() {
  const listeners = new Set<(...args: Args) => void>();
  return {
    add(listener: (...args: Args) => void): Stop {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (...args: Args) => [...listeners].forEach((listener) => listener(...args)),
  };
}

/**
 * Lets features follow each other without importing each other. Listeners run in turn inside the
 * caller's transaction, so a change and all that follows from it commit together or not at all.
 */
export function createEvents() {
  const listeners = new Map();

  return {
    on(name, listener) {
      listeners.set(name, [...(listeners.get(name) ?? []), listener]);
    },
    /** Gives each listener's answer. */
    async emit(tx, name, event) {
      const answers = [];
      for (const listener of listeners.get(name) ?? []) answers.push(await listener(tx, event));
      return answers;
    }
  };
}

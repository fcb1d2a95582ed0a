import { createContext, useContext, type Provider } from "react";

/** Creates a provider and a hook that throws when the provider is missing. */
export function createRequiredContext<T>(
  providerName: string,
): [Provider<T | null>, () => T] {
  const context = createContext<T | null>(null);

  function useRequiredContext(): T {
    const value = useContext(context);
    if (value === null) {
      throw new Error(`Component rendered outside ${providerName}`);
    }
    return value;
  }

  return [context.Provider, useRequiredContext];
}

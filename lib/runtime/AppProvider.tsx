import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import type { Services } from '../services/services';
import { createAppRuntime, type AppRuntime } from './appRuntime';

const RuntimeContext = createContext<AppRuntime | null>(null);

interface AppProviderProps {
  services: Services;
  children: ReactNode;
}

/** Renders `children` once the stored data has loaded. */
export function AppProvider({ services, children }: AppProviderProps) {
  const [runtime, setRuntime] = useState<AppRuntime | null>(null);

  useEffect(() => {
    const pendingRuntime = createAppRuntime(services);
    void pendingRuntime.then(setRuntime);
    return () => void pendingRuntime.then(({ dispose }) => dispose());
  }, [services]);

  return runtime && <RuntimeContext value={runtime}>{children}</RuntimeContext>;
}

export function useRuntime(): AppRuntime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires an ancestor AppProvider');
  return runtime;
}

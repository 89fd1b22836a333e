import { useContext } from 'react';

import { type Runtime, RuntimeContext } from '../state/runtime';

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (runtime === null) throw new Error('useRuntime was called outside RuntimeContext');
  return runtime;
}

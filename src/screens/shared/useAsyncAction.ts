import { useRef, useState } from 'react';

type ActionState = { status: 'idle' | 'running' } | { status: 'failed'; error: unknown };

/** Runs `action` once at a time, so that a double tap does it once, and keeps its failure. */
export function useAsyncAction<Args extends unknown[]>(action: (...args: Args) => Promise<void>) {
  const [state, setState] = useState<ActionState>({ status: 'idle' });
  // A second tap can arrive before the render that disables the button.
  const isRunningRef = useRef(false);

  async function runAction(...args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setState({ status: 'running' });
    try {
      await action(...args);
      setState({ status: 'idle' });
    } catch (error) {
      setState({ status: 'failed', error });
    } finally {
      isRunningRef.current = false;
    }
  }

  return {
    runAction,
    isRunning: state.status === 'running',
    hasFailed: state.status === 'failed',
    error: state.status === 'failed' ? state.error : undefined,
  };
}

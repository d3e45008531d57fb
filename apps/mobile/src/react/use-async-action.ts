import { useRef, useState } from 'react';

export interface AsyncAction<Input> {
  /** Ignored while an earlier call is pending, so a double tap acts once. */
  start: (input: Input) => void;
  isPending: boolean;
  /** What the last call threw, or null. */
  error: unknown;
}

export function useAsyncAction<Input = void>(
  action: (input: Input) => Promise<unknown>,
): AsyncAction<Input> {
  const [state, setState] = useState<{ isPending: boolean; error: unknown }>({
    isPending: false,
    error: null,
  });
  // Two taps can arrive before `state` renders.
  const isRunningRef = useRef(false);

  async function runAction(input: Input): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setState({ isPending: true, error: null });

    try {
      await action(input);
      setState({ isPending: false, error: null });
    } catch (error) {
      setState({ isPending: false, error });
    } finally {
      isRunningRef.current = false;
    }
  }

  return { ...state, start: (input) => void runAction(input) };
}

import { useEffect, useRef, type RefObject } from 'react';

/** For an asynchronous task that must stop once its component has unmounted. */
export function useIsMountedRef(): RefObject<boolean> {
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return isMountedRef;
}

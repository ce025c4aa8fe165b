import {
  createContext,
  useCallback,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { getMonotonicTime } from './monotonicTime';
import { useRequiredContext } from './useRequiredContext';

export const TOAST_DURATION_MS = 5000;

interface Toast {
  message: string;
  isError?: boolean;
  onUndo?: () => void;
}

export interface ActiveToast extends Toast {
  /** In getMonotonicTime() milliseconds. */
  expiresAt: number;
}

/** Replaces the current toast; null removes it. */
export type SetToast = (toast: Toast | null) => void;

export const ActiveToastContext = createContext<ActiveToast | null>(null);
const SetToastContext = createContext<SetToast | null>(null);
SetToastContext.displayName = 'SetToastContext';

export function useSetToast(): SetToast {
  return useRequiredContext(SetToastContext);
}

/** Holds the one toast, so that it outlives the screen that raised it. ToastOutlet draws it. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setActiveToast] = useState<ActiveToast | null>(null);
  const setToast = useCallback<SetToast>((next) => {
    setActiveToast(next && { ...next, expiresAt: getMonotonicTime() + TOAST_DURATION_MS });
  }, []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(() => setActiveToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <SetToastContext value={setToast}>
      <ActiveToastContext value={toast}>{children}</ActiveToastContext>
    </SetToastContext>
  );
}

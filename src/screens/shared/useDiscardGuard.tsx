import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { DiscardDialog } from '../../components/ConfirmDialog';

interface DiscardGuard {
  discardDialog: ReactElement | null;
  /** Leaves the screen without the question, after a save. */
  leaveScreen: (action: NavigationAction) => void;
}

/** Asks before the back button, the back gesture or Close drops a form's unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isLeavingRef = useRef(false);
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  function leaveScreen(action: NavigationAction): void {
    isLeavingRef.current = true;
    setPendingAction(null);
    navigation.dispatch(action);
  }

  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
    if (isLeavingRef.current) {
      navigation.dispatch(action);
    } else {
      setPendingAction(action);
    }
  });

  const discardDialog = pendingAction && (
    <DiscardDialog
      onConfirm={() => leaveScreen(pendingAction)}
      onDismiss={() => setPendingAction(null)}
    />
  );
  return { discardDialog, leaveScreen };
}

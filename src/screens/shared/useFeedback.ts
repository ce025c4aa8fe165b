import { useSetToast } from '../../components/ToastProvider';
import { getErrorMessage } from '../../domain/errorMessages';
import { DomainError } from '../../domain/errors';

interface UndoOffer {
  message: string;
  undo: () => Promise<void>;
  /** Shown after the undo, so that an accidental tap on it is noticed. */
  undoneMessage: string;
}

interface Feedback {
  showMessage: (message: string) => void;
  /** For a failed write outside a form. */
  showError: (error: Error) => void;
  /** For a write without a message of its own. A successful retry removes the error. */
  getSilentWriteCallbacks: (isRetry: boolean) => {
    onSuccess: () => void;
    onError: (error: Error) => void;
  };
  showUndo: (offer: UndoOffer) => void;
}

export function useFeedback(): Feedback {
  const setToast = useSetToast();

  function runUndo(offer: UndoOffer): void {
    offer.undo().then(
      () => setToast({ message: offer.undoneMessage }),
      (error: Error) => {
        // A storage failure can pass, so Undo is offered again. A broken rule is final.
        const onUndo = error instanceof DomainError ? undefined : () => runUndo(offer);
        setToast({ message: getErrorMessage(error), isError: true, onUndo });
      },
    );
  }

  function showError(error: Error): void {
    setToast({ message: getErrorMessage(error), isError: true });
  }

  return {
    showMessage: (message) => setToast({ message }),
    showError,
    getSilentWriteCallbacks: (isRetry) => ({
      onSuccess: () => isRetry && setToast(null),
      onError: showError,
    }),
    showUndo: (offer) => setToast({ message: offer.message, onUndo: () => runUndo(offer) }),
  };
}

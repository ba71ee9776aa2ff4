import {
  createContext,
  type PropsWithChildren,
  useCallback,
  useContext,
  useEffect,
  useId,
  useMemo,
  useRef,
  useState,
} from 'react';
import { createStyles } from '../theme/ThemeContext';
import { ConfirmDialog, type ConfirmOptions, type ConfirmRequest } from './ConfirmDialog';
import { Column } from './Layout';
import { ToastView } from './ToastView';

interface OverlayActions {
  confirm(options: ConfirmOptions): Promise<boolean>;
  /** Returns the function that unregisters the modal. */
  registerModal(modalId: string): () => void;
}

interface OverlayState {
  request?: ConfirmRequest;
  topModalId?: string;
}

const OverlayActionsContext = createContext<OverlayActions | null>(null);
const OverlayStateContext = createContext<OverlayState>({});

function useOverlayActions(): OverlayActions {
  const actions = useContext(OverlayActionsContext);
  if (!actions) throw new Error('useOverlayActions was called outside <OverlayHost>.');
  return actions;
}

/** Returns a function that asks a question in a dialog and resolves to whether it was confirmed. */
export function useConfirm() {
  return useOverlayActions().confirm;
}

function Overlays({ modalId }: { modalId?: string }) {
  const { request, topModalId } = useContext(OverlayStateContext);
  if (topModalId !== modalId) return null;
  return (
    <>
      {request && <ConfirmDialog {...request} />}
      <ToastView />
    </>
  );
}

/**
 * Render this last inside every `Modal`. A native modal covers the rest of the app, and iOS presents
 * a second one only from within the first, so dialogs and toasts move into the topmost modal.
 */
export function ModalOverlays() {
  const modalId = useId();
  const { registerModal } = useOverlayActions();
  useEffect(() => registerModal(modalId), [registerModal, modalId]);
  return <Overlays modalId={modalId} />;
}

export function OverlayHost({ children }: PropsWithChildren) {
  const [requests, setRequests] = useState<ConfirmRequest[]>([]);
  const [modalIds, setModalIds] = useState<string[]>([]);
  const pendingTitlesRef = useRef(new Set<string>());

  const confirm = useCallback(
    (options: ConfirmOptions) =>
      new Promise<boolean>(resolve => {
        // A double tap requests the same dialog twice.
        if (pendingTitlesRef.current.has(options.title)) return resolve(false);
        pendingTitlesRef.current.add(options.title);
        const request: ConfirmRequest = {
          ...options,
          onAnswer(isConfirmed) {
            pendingTitlesRef.current.delete(options.title);
            setRequests(queue => queue.filter(queued => queued !== request));
            resolve(isConfirmed);
          },
        };
        setRequests(queue => [...queue, request]);
      }),
    [],
  );
  const registerModal = useCallback((modalId: string) => {
    setModalIds(ids => [...ids, modalId]);
    return () => setModalIds(ids => ids.filter(id => id !== modalId));
  }, []);
  const actions = useMemo(() => ({ confirm, registerModal }), [confirm, registerModal]);

  return (
    <OverlayActionsContext value={actions}>
      <OverlayStateContext value={{ request: requests[0], topModalId: modalIds.at(-1) }}>
        <Column flex style={useStyles().page}>
          {children}
          <Overlays />
        </Column>
      </OverlayStateContext>
    </OverlayActionsContext>
  );
}

const useStyles = createStyles(({ colors }) => ({ page: { backgroundColor: colors.page } }));

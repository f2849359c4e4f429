import { NavigationContext } from '@react-navigation/native';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import { Keyboard } from 'react-native';

// An unmounted Modal emits no event when its native dismissal completes.
const DISMISSAL_DELAY_MS = 100;

/**
 * Presents sibling overlays one at a time. iOS refuses to present a modal while another is open or
 * closing, and React Native does not retry.
 */
class OverlayQueue {
  private readonly presenters: (() => void)[] = [];

  /** Calls `present` once every earlier overlay is dismissed. Returns the function that dequeues. */
  enqueue(present: () => void): () => void {
    const { presenters } = this;
    if (presenters.push(present) === 1) present();
    return () => {
      if (presenters[0] !== present) return void presenters.splice(presenters.indexOf(present), 1);
      setTimeout(() => {
        presenters.shift();
        presenters[0]?.();
      }, DISMISSAL_DELAY_MS);
    };
  }
}

const OverlayQueueContext = createContext<OverlayQueue | null>(null);

/** The app has one queue, and each overlay has another for the overlays nested in it. */
export function OverlayQueueProvider({ children }: { children: ReactNode }): ReactElement {
  const [queue] = useState(() => new OverlayQueue());
  return <OverlayQueueContext value={queue}>{children}</OverlayQueueContext>;
}

/** Unlike useIsFocused, this is true outside a screen. */
function useIsScreenFocused(): boolean {
  const navigation = use(NavigationContext);
  function subscribeToFocus(notify: () => void): () => void {
    const unsubscribers = [
      navigation?.addListener('focus', notify),
      navigation?.addListener('blur', notify),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe?.());
  }
  return useSyncExternalStore(subscribeToFocus, () => navigation?.isFocused() ?? true);
}

/** Enqueues the calling overlay while its screen is focused, and is true once it may be shown. */
export function useIsOverlayPresented(): boolean {
  const queue = use(OverlayQueueContext);
  if (!queue) throw new Error('useIsOverlayPresented requires an OverlayQueueProvider');
  const isScreenFocused = useIsScreenFocused();
  const [isPresented, setIsPresented] = useState(false);
  useLayoutEffect(() => {
    if (!isScreenFocused) return;
    const dequeue = queue.enqueue(() => {
      // KeyboardAvoidingView does not avoid a keyboard that was open before it mounted.
      Keyboard.dismiss();
      setIsPresented(true);
    });
    return () => {
      dequeue();
      setIsPresented(false);
    };
  }, [isScreenFocused, queue]);
  return isPresented;
}

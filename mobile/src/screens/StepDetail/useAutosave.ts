import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';

/** Each save re-renders every open plan screen, which is too slow to do on each keystroke. */
const SAVE_DELAY_MS = 400;

interface Autosave {
  /** Saves the latest text at most SAVE_DELAY_MS later, also during continuous typing. */
  scheduleSave: (text: string) => void;
  flushSave: () => void;
}

/** Unsaved text is also saved on unmount and when the app leaves the foreground. */
export function useAutosave(saveText: (text: string) => void): Autosave {
  const pendingRef = useRef<{ text: string; timer: ReturnType<typeof setTimeout> }>(null);

  function flushSave(): void {
    const pending = pendingRef.current;
    if (!pending) return;
    pendingRef.current = null;
    clearTimeout(pending.timer);
    saveText(pending.text);
  }

  function scheduleSave(text: string): void {
    const timer = pendingRef.current?.timer ?? setTimeout(flushSave, SAVE_DELAY_MS);
    pendingRef.current = { text, timer };
  }

  const handleExit = useEffectEvent(flushSave);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => handleExit());
    return () => {
      subscription.remove();
      handleExit();
    };
  }, []);

  return { scheduleSave, flushSave };
}

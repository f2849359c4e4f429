import { type ApiError, isRefusal } from '@/api/errors';
import { type Edit, isSupersededBy, isTextEdit, type QueuedEdit } from '@/domain/edits';

import { getRetryDelayMs } from './backoff';
import type { EditStore, LoadedEdits, StoredEdit } from './editStore';

export interface QueueState {
  /** Not yet acknowledged, oldest first. */
  edits: readonly QueuedEdit[];
  refusedEdits: readonly StoredEdit[];
  /** The stored edits that could not be read at launch, until the user dismisses the notice. */
  unreadableCount: number;
  /** The last attempt to send failed, and another is scheduled. */
  isRetrying: boolean;
  /** Some edits exist only in memory. */
  hasStorageError: boolean;
}

interface QueueOptions {
  store: EditStore;
  loadedEdits: LoadedEdits;
  getTimeMs(): number;
  createId(): string;
  /** Sends the edit, and writes the response to the query cache. */
  sendEdit(edit: QueuedEdit): Promise<void>;
  /** Resolves once the cached data that the edit changed is in storage. */
  saveResult(edit: QueuedEdit): Promise<void>;
  onRefusal(edit: QueuedEdit): void;
}

export const TYPING_DELAY_MS = 700;

function appendEdit(edits: readonly StoredEdit[], edit: StoredEdit): StoredEdit[] {
  return [...edits.filter((earlierEdit) => !isSupersededBy(earlierEdit, edit)), edit];
}

/** Sends one account's edits in order, one at a time, and keeps each until it is answered. */
export class EditQueue {
  private state: QueueState;
  private readonly listeners = new Set<() => void>();
  private isStarted = false;
  private failureCount = 0;
  private timer?: ReturnType<typeof setTimeout>;
  private activeDrain?: Promise<void>;
  private lastSave = Promise.resolve();

  constructor(private readonly options: QueueOptions) {
    const { edits, unreadableCount } = options.loadedEdits;
    this.state = {
      edits: edits.filter((edit) => !edit.refusalCode),
      refusedEdits: edits.filter((edit) => edit.refusalCode),
      unreadableCount,
      isRetrying: false,
      hasStorageError: false,
    };
  }

  getState = (): QueueState => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  start(): void {
    this.isStarted = true;
    this.sendNow();
  }

  stop(): void {
    this.isStarted = false;
    this.clearTimer();
  }

  /** The edit is in `getState()` on return. Storage and the network follow. */
  enqueue(edit: Edit): void {
    const { edits } = this.state;
    const editedAtMs = Math.max(this.options.getTimeMs(), (edits.at(-1)?.editedAtMs ?? 0) + 1);
    this.setEdits({
      edits: appendEdit(edits, { ...edit, id: this.options.createId(), editedAtMs }),
    });
    if (this.state.isRetrying) return;
    if (!isTextEdit(edit)) this.sendNow();
    // Notes wait for a pause, because each response is a whole plan. A draft is due within 1 s.
    else if (edit.type === 'step' || this.timer === undefined) this.scheduleSend(TYPING_DELAY_MS);
  }

  /** Sends without waiting for the backoff. Rejects with the error that left edits queued. */
  async flush(): Promise<void> {
    this.clearTimer();
    if (this.state.hasStorageError) this.scheduleSave();
    this.activeDrain ??= this.drainQueue();
    await this.activeDrain;
  }

  sendNow(): void {
    // A failure is in the state, and has scheduled its own retry.
    this.flush().catch(() => undefined);
  }

  /** Resolves when no edit is in flight. */
  async waitUntilIdle(): Promise<void> {
    await this.activeDrain?.catch(() => undefined);
  }

  dismissRefusals(): void {
    this.setEdits({ refusedEdits: [] });
    this.setState({ unreadableCount: 0 });
    // If this write fails, the notice repeats on the next launch.
    this.options.store.markUnreadableReported().catch(() => undefined);
  }

  private async drainQueue(): Promise<void> {
    try {
      await this.lastSave;
      for (let edit = this.getNextEdit(); edit; edit = this.getNextEdit()) {
        await this.deliverEdit(edit);
        this.failureCount = 0;
        await this.lastSave;
      }
      if (this.state.isRetrying) this.setState({ isRetrying: false });
    } catch (error) {
      this.failureCount += 1;
      this.setState({ isRetrying: true });
      this.scheduleSend(getRetryDelayMs(this.failureCount));
      throw error;
    } finally {
      this.activeDrain = undefined;
    }
  }

  private getNextEdit(): QueuedEdit | undefined {
    const { edits } = this.state;
    const isTyping = this.timer !== undefined && edits.length === 1;
    return this.isStarted && !isTyping ? edits[0] : undefined;
  }

  private async deliverEdit(edit: QueuedEdit): Promise<void> {
    const { sendEdit, saveResult, store, onRefusal } = this.options;
    let refusalCode: string | undefined;
    try {
      await sendEdit(edit);
      // A full disk must not stop the queue, since the server is then the only durable copy.
      await saveResult(edit).catch(() => {
        // A profile edit has no timestamp, so sending it again would overwrite a later one.
        if (edit.type !== 'profile') store.retain(edit.id);
      });
    } catch (error) {
      if (!isRefusal(error)) throw error;
      refusalCode = (error as ApiError).code;
    }
    const { edits, refusedEdits } = this.state;
    // A stopped queue leaves the edit stored; sending it again is harmless.
    if (!this.isStarted || !edits.includes(edit)) return;
    this.setEdits({
      edits: edits.filter((otherEdit) => otherEdit !== edit),
      refusedEdits: refusalCode ? appendEdit(refusedEdits, { ...edit, refusalCode }) : refusedEdits,
    });
    if (refusalCode) onRefusal(edit);
  }

  private scheduleSend(delayMs: number): void {
    this.clearTimer();
    if (this.isStarted) this.timer = setTimeout(() => this.sendNow(), delayMs);
  }

  private clearTimer(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }

  private setEdits(changes: Partial<Pick<QueueState, 'edits' | 'refusedEdits'>>): void {
    this.setState(changes);
    this.scheduleSave();
  }

  private scheduleSave(): void {
    this.lastSave = this.lastSave.then(() => this.saveEdits());
  }

  private async saveEdits(): Promise<void> {
    const { edits, refusedEdits } = this.state;
    const hasStorageError = await this.options.store.save([...edits, ...refusedEdits]).then(
      () => false,
      () => edits.length > 0,
    );
    if (hasStorageError !== this.state.hasStorageError) this.setState({ hasStorageError });
  }

  private setState(changes: Partial<QueueState>): void {
    this.state = { ...this.state, ...changes };
    this.listeners.forEach((listener) => listener());
  }
}

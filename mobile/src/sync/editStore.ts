import * as z from 'zod/mini';

import type { QueuedEdit } from '@/domain/edits';
import type { AccountStorage } from '@/storage/accountStorage';

/** A refused edit stays stored until the user has seen it, because it may hold their notes. */
export type StoredEdit = QueuedEdit & { refusalCode?: string };

const NAME_PREFIX = 'edit/';

const entrySchema = z.object({
  version: z.literal(1),
  edit: z.looseObject({ id: z.string(), type: z.string(), editedAtMs: z.number() }),
});

/** Keeps one storage value per edit, so that a write is small and one bad value affects one edit. */
export class EditStore {
  private readonly storedEdits = new Map<string, StoredEdit>();

  constructor(private readonly storage: AccountStorage) {}

  /** Returns the edits in the order they were made. An unreadable one is left for the next load. */
  async load(): Promise<StoredEdit[]> {
    const names = await this.storage.listNames(NAME_PREFIX);
    const entries = await Promise.all(
      names.map((name) => this.storage.read(name, entrySchema).catch(() => undefined)),
    );
    const edits = entries.flatMap((entry) => (entry ? [entry.edit as StoredEdit] : []));
    edits.forEach((edit) => this.storedEdits.set(edit.id, edit));
    return edits.sort((first, second) => first.editedAtMs - second.editedAtMs);
  }

  /**
   * Makes storage hold exactly `edits`. It writes before it removes, so that a superseded edit
   * outlives a failure to write its successor. Calls must not overlap.
   */
  async save(edits: readonly StoredEdit[]): Promise<void> {
    for (const edit of edits) {
      if (this.storedEdits.get(edit.id) === edit) continue;
      await this.storage.write(NAME_PREFIX + edit.id, { version: 1, edit });
      this.storedEdits.set(edit.id, edit);
    }
    const currentIds = new Set(edits.map(({ id }) => id));
    for (const id of [...this.storedEdits.keys()]) {
      if (currentIds.has(id)) continue;
      await this.storage.remove(NAME_PREFIX + id);
      this.storedEdits.delete(id);
    }
  }

  /** Exempts the edit from removal, so that the next launch shows and sends it again. */
  retain(editId: string): void {
    this.storedEdits.delete(editId);
  }
}

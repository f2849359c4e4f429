import * as z from 'zod/mini';

import type { QueuedEdit } from '@/domain/edits';
import type { AccountStorage } from '@/storage/accountStorage';

/** A refused edit stays stored until the user has seen it, because it may hold their notes. */
export type StoredEdit = QueuedEdit & { refusalCode?: string };

const NAME_PREFIX = 'edit/';
const REPORTED_NAMES_NAME = 'reportedUnreadableEdits';

const entrySchema = z.object({
  version: z.literal(1),
  edit: z.looseObject({ id: z.string(), type: z.string(), editedAtMs: z.number() }),
});

export interface LoadedEdits {
  /** In the order they were made. */
  edits: StoredEdit[];
  /** The unreadable edits that the user has not been told about. */
  unreadableCount: number;
}

/** Keeps one storage value per edit, so that a write is small and one bad value affects one edit. */
export class EditStore {
  private readonly storedEdits = new Map<string, StoredEdit>();
  private unreadableNames: string[] = [];

  constructor(private readonly storage: AccountStorage) {}

  /** An unreadable edit is left for the next load, because the failure may be temporary. */
  async load(): Promise<LoadedEdits> {
    const names = await this.storage.listNames(NAME_PREFIX);
    const entries = await Promise.all(
      names.map((name) => this.storage.read(name, entrySchema).catch(() => undefined)),
    );
    const edits = entries.flatMap((entry) => (entry ? [entry.edit as StoredEdit] : []));
    edits.forEach((edit) => this.storedEdits.set(edit.id, edit));
    this.unreadableNames = names.filter((_, index) => !entries[index]);
    return {
      edits: edits.sort((first, second) => first.editedAtMs - second.editedAtMs),
      unreadableCount: await this.countUnreportedNames(),
    };
  }

  /** Excludes the edits that are unreadable now from `unreadableCount` in later loads. */
  async markUnreadableReported(): Promise<void> {
    if (this.unreadableNames.length === 0) return;
    await this.storage.write(REPORTED_NAMES_NAME, this.unreadableNames);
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

  private async countUnreportedNames(): Promise<number> {
    if (this.unreadableNames.length === 0) return 0;
    const reportedNames = await this.storage
      .read(REPORTED_NAMES_NAME, z.array(z.string()))
      .catch(() => undefined);
    return this.unreadableNames.filter((name) => !reportedNames?.includes(name)).length;
  }
}

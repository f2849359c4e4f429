import * as z from 'zod/mini';

import type { Session } from '@/api/generated/schema';
import type { DeviceServices } from '@/device/services';
import {
  type AccountStorage,
  createAccountStorage,
  eraseAccountStorage,
  openAccountStorage,
} from '@/storage/accountStorage';

import { type Account, hasUnsentData, loadAccount, unloadAccount } from './account';

/** `unconfirmed` follows a 401, which means that either the account or its token was deleted. */
type DeletionOutcome = 'confirmed' | 'unconfirmed';

type SignedOutState = { status: 'signedOut'; hasExpired: boolean; deletion?: DeletionOutcome };

export type SessionState =
  | { status: 'loading' }
  | SignedOutState
  | { status: 'signedIn'; account: Account }
  | { status: 'deleting'; account: Account };

const TOKEN_KEY = 'token';
// Kept outside the secure store: the iOS keychain outlives an uninstall, and this value does not.
const USER_ID_KEY = 'userId';
const DELETION_PENDING_NAME = 'deletionPending';

export class SessionManager {
  private state: SessionState = { status: 'loading' };
  private readonly listeners = new Set<() => void>();

  constructor(private readonly services: DeviceServices) {}

  getState = (): SessionState => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Resumes the stored session, if any, without a request. */
  async restore(): Promise<void> {
    const { keyValueStore, secureStore } = this.services;
    try {
      const [userId, token] = await Promise.all([
        keyValueStore.getItem(USER_ID_KEY),
        secureStore.getItem(TOKEN_KEY).catch(() => null),
      ]);
      const storage = userId ? await openAccountStorage(this.services, userId) : null;
      if (userId && token && storage) return await this.activate({ userId, token }, storage);
      this.setState({ status: 'signedOut', hasExpired: storage !== null });
      await secureStore.removeItem(TOKEN_KEY);
    } catch {
      // Stored data is retained, and opens again when the same user signs in.
      this.setState({ status: 'signedOut', hasExpired: false });
    }
  }

  /** Starts the session that sign-in or sign-up returned. */
  async start(session: Session): Promise<void> {
    // A failure leaves the previous data encrypted, and must not prevent this sign-in.
    await this.erasePreviousAccount(session.userId).catch(() => undefined);
    const storage =
      (await openAccountStorage(this.services, session.userId)) ??
      (await createAccountStorage(this.services, session.userId));
    await this.services.keyValueStore.setItem(USER_ID_KEY, session.userId);
    await this.services.secureStore.setItem(TOKEN_KEY, session.token);
    await this.activate(session, storage);
  }

  /** Erases the account's data from the phone, and revokes the token if the server is reachable. */
  async signOut(): Promise<void> {
    if (this.state.status !== 'signedIn') return;
    const { account } = this.state;
    account.api.post('/auth/signout').catch(() => undefined);
    await this.erase(account);
  }

  /** Enters the `deleting` state, which survives a restart and ends only in `erase`. */
  async startDeletion(): Promise<void> {
    if (this.state.status !== 'signedIn') return;
    const { account } = this.state;
    await account.storage.write(DELETION_PENDING_NAME, true);
    this.setState({ status: 'deleting', account });
  }

  async erase(account: Account, deletion?: DeletionOutcome): Promise<void> {
    await Promise.all([
      this.deactivate(account, { hasExpired: false, deletion }),
      this.services.keyValueStore.removeItem(USER_ID_KEY),
      account.storage.erase(),
    ]);
  }

  /** Erases what an expired session left, unsent edits included, at the user's request. */
  async eraseExpiredAccount(): Promise<void> {
    const userId = await this.services.keyValueStore.getItem(USER_ID_KEY);
    if (!userId || this.state.status !== 'signedOut') return;
    await eraseAccountStorage(this.services, userId);
    await this.services.keyValueStore.removeItem(USER_ID_KEY);
    this.setState({ status: 'signedOut', hasExpired: false });
  }

  /**
   * Erases what an expired session of another user left, unless some of it is unsent. That account
   * may have been deleted on another device, so that its user can never sign out here.
   */
  private async erasePreviousAccount(nextUserId: string): Promise<void> {
    const userId = await this.services.keyValueStore.getItem(USER_ID_KEY);
    if (!userId || userId === nextUserId) return;
    const storage = await openAccountStorage(this.services, userId);
    if (!storage) return;
    const account = await loadAccount(
      this.services,
      { userId, token: '' },
      storage,
      () => undefined,
    );
    const shouldRetain = hasUnsentData(account);
    unloadAccount(account);
    if (!shouldRetain) await storage.erase();
  }

  private async activate(session: Session, storage: AccountStorage): Promise<void> {
    const [account, isDeletionPending] = await Promise.all([
      loadAccount(this.services, session, storage, this.handleUnauthorized),
      storage.read(DELETION_PENDING_NAME, z.boolean()).catch(() => false),
    ]);
    this.setState({ status: isDeletionPending ? 'deleting' : 'signedIn', account });
  }

  private async deactivate(account: Account, reason: Omit<SignedOutState, 'status'>) {
    this.setState({ status: 'signedOut', ...reason });
    unloadAccount(account);
    await this.services.secureStore.removeItem(TOKEN_KEY);
  }

  private handleUnauthorized = (account: Account): void => {
    if (!('account' in this.state) || this.state.account !== account) return;
    if (this.state.status === 'deleting') {
      void this.erase(account, 'unconfirmed');
    } else {
      // Removes only the token, so that unsent edits are sent when the same user signs in again.
      void this.deactivate(account, { hasExpired: true });
    }
  };

  private setState(state: SessionState): void {
    this.state = state;
    this.listeners.forEach((listener) => listener());
  }
}

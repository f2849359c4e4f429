import { type ReactNode, useEffect } from 'react';

import { RefusalNotice } from './RefusalNotice';
import { useSync } from './useSync';

/** Runs the account's sync while it is mounted. */
export function SyncRunner(): ReactNode {
  const sync = useSync();
  useEffect(() => {
    sync.start();
    return sync.stop;
  }, [sync]);
  return <RefusalNotice />;
}

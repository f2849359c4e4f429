import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAccount } from '@/auth/SessionContext';
import { useDevice } from '@/device/DeviceContext';

/** Saves the account's export. The result is false when the user cancels the directory picker. */
export function useDataDownload(): UseMutationResult<boolean, Error, void> {
  const { token } = useAccount();
  const { files, server } = useDevice();
  return useMutation({
    // With photos the export is too large for memory, so it bypasses the API client.
    mutationFn: () =>
      files.download({
        name: 'stepwell-data.json',
        url: `${server.url}/account/export`,
        headers: { Authorization: `Bearer ${token}` },
      }),
  });
}

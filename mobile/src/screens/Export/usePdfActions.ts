import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/Toast';
import { useDevice } from '@/device/DeviceContext';
import type { PdfDocument } from '@/device/pdf';

type PdfAction = 'save' | 'share';

interface PdfActions {
  /** Does nothing while another action is pending. */
  runAction(action: PdfAction): void;
  pendingAction: PdfAction | null;
  failedAction: PdfAction | null;
}

export function usePdfActions(document: PdfDocument): PdfActions {
  const { t } = useTranslation('planExport');
  const { pdf } = useDevice();
  const { showToast } = useToast();
  const mutation = useMutation({
    async mutationFn(action: PdfAction) {
      if (action === 'share') await pdf.share(document);
      else if (await pdf.save(document)) showToast({ message: t('saved') });
    },
  });
  return {
    runAction(action) {
      if (!mutation.isPending) mutation.mutate(action);
    },
    pendingAction: mutation.isPending ? mutation.variables : null,
    failedAction: mutation.isError ? mutation.variables : null,
  };
}

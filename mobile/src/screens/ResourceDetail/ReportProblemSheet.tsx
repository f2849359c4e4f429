import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { type Reason, reasonValues, type Resource } from '@/api/generated/schema';
import { useReportProblem } from '@/api/resources/useReportProblem';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ChoiceChip } from '@/components/ChoiceChip';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Sheet } from '@/components/Sheet';
import { useToast } from '@/components/Toast';

import { useStyles } from './styles';

interface ReportProblemSheetProps {
  resource: Resource;
  onClose: () => void;
}

export function ReportProblemSheet({ resource, onClose }: ReportProblemSheetProps): ReactElement {
  const { t } = useTranslation('directory');
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { showToast } = useToast();
  const report = useReportProblem(resource.id);
  const [selectedReason, setSelectedReason] = useState<Reason | null>(null);

  function confirmReport(): void {
    onClose();
    showToast({ message: t('report.sent') });
  }

  return (
    <Sheet
      isVisible
      title={t('report.title')}
      subtitle={t('report.question')}
      onClose={onClose}
      footer={
        <>
          {!isOnline && (
            <Banner tone="warning" icon="cloud-off-outline" message={t('report.offline')} />
          )}
          {isOnline && report.error && <ErrorBanner error={report.error} />}
          <Button
            label={t('report.send')}
            disabled={!isOnline || selectedReason === null}
            isBusy={report.isPending}
            onPress={() =>
              selectedReason && report.mutate(selectedReason, { onSuccess: confirmReport })
            }
          />
        </>
      }
    >
      <View role="radiogroup" aria-label={t('report.question')} style={styles.group}>
        {reasonValues.map((reason) => (
          <ChoiceChip
            key={reason}
            role="radio"
            label={t(`report.reasons.${reason}`)}
            isSelected={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </View>
    </Sheet>
  );
}

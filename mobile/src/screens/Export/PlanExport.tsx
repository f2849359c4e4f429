import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import type { Plan } from '@/api/generated/schema';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { InfoList } from '@/components/InfoList';
import { Screen } from '@/components/Screen';
import { useDevice } from '@/device/DeviceContext';
import { DOCUMENT_NAMESPACES } from '@/domain/planDocument/context';
import type { ExportOptions } from '@/domain/planDocument/redactPlan';
import { renderPlanDocument } from '@/domain/planDocument/renderPlanDocument';
import { useToday } from '@/hooks/useToday';

import { OptionsSheet } from './OptionsSheet';
import { useStyles } from './styles';
import { usePdfActions } from './usePdfActions';

const DEFAULT_OPTIONS: ExportOptions = { includesNotes: false, omittedCategories: [] };

interface PlanExportProps {
  plan: Plan;
  /** Opens on the options sheet with Share as its action, so that nothing is sent unseen. */
  shouldShare: boolean;
  onBack: () => void;
}

export function PlanExport({ plan, shouldShare, onBack }: PlanExportProps): ReactElement {
  const { t } = useTranslation(DOCUMENT_NAMESPACES);
  const styles = useStyles();
  const { pdf } = useDevice();
  const today = useToday();
  const isOnline = useIsOnline();
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const [sheet, setSheet] = useState<'share' | 'edit' | null>(
    shouldShare && isOnline ? 'share' : null,
  );
  const html = renderPlanDocument({ plan, today, t }, options);
  const { runAction, pendingAction, failedAction } = usePdfActions({
    name: t('fileName', { date: today }),
    html,
  });

  const count = options.omittedCategories.length;
  const optionsSummary = t(options.includesNotes ? 'options.withNotes' : 'options.withoutNotes', {
    steps: count === 0 ? t('options.allSteps') : t('options.topicsOmitted', { count }),
  });

  const shareButton = (
    <Button
      icon="export-variant"
      label={t('share')}
      disabled={!isOnline}
      isBusy={pendingAction === 'share'}
      onPress={() => {
        setSheet(null);
        runAction('share');
      }}
    />
  );
  const doneButton = <Button label={t('common:actions.done')} onPress={() => setSheet(null)} />;

  return (
    <Screen
      title={t('title')}
      subtitle={t('subtitle')}
      onBack={onBack}
      contentStyle={styles.content}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon="tray-arrow-down"
            label={t('download')}
            disabled={!isOnline}
            isBusy={pendingAction === 'save'}
            onPress={() => runAction('save')}
          />
          {shareButton}
        </ButtonRow>
      }
    >
      {!isOnline && <Banner tone="warning" icon="wifi-off" message={t('offline')} />}
      {failedAction && <Banner tone="error" message={t(`${failedAction}Failed`)} />}
      <InfoList
        items={[
          {
            icon: 'tune-variant',
            title: t('options.title'),
            description: optionsSummary,
            onPress: () => setSheet('edit'),
          },
        ]}
      />
      <View style={styles.page}>
        <pdf.Preview html={html} label={t('preview')} />
      </View>
      <OptionsSheet
        isVisible={sheet !== null}
        steps={plan.steps}
        options={options}
        footer={sheet === 'share' ? shareButton : doneButton}
        onChange={setOptions}
        onClose={() => setSheet(null)}
      />
    </Screen>
  );
}

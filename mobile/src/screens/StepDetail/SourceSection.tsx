import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Step } from '@/api/generated/schema';
import { InfoRow } from '@/components/InfoList';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { formatLongDate } from '@/domain/calendarDate';
import { useOpenLink } from '@/hooks/useOpenLink';

import { useStyles } from './styles';

/** Renders nothing for a step that the user added. */
export function SourceSection({
  step: { sourceUrl, reviewedOn },
}: {
  step: Step;
}): ReactElement | null {
  const { t } = useTranslation(['step', 'plan']);
  const styles = useStyles();
  const { openWebsite } = useOpenLink();
  if (!sourceUrl) return null;
  const hostname = new URL(sourceUrl).hostname.replace(/^www\./, '');
  const reviewedText = reviewedOn && t('source.reviewed', { date: formatLongDate(reviewedOn) });
  return (
    <View style={styles.section}>
      <SectionHeader title={t('source.title')} />
      <RowGroup>
        <InfoRow
          icon="book-open-outline"
          trailingIcon="open-in-new"
          title={t('source.open')}
          description={[hostname, reviewedText].filter(Boolean).join('\n')}
          onPress={() => openWebsite(sourceUrl)}
        />
      </RowGroup>
      <Text variant="secondary" style={styles.footnote}>
        {t('plan:notAdvice')}
      </Text>
    </View>
  );
}

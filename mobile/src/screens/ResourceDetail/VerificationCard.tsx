import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Resource } from '@/api/generated/schema';
import { InfoRow } from '@/components/InfoList';
import { RowGroup } from '@/components/RowGroup';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { formatLongDate } from '@/domain/calendarDate';
import { isOutdated } from '@/domain/resources';
import { useToday } from '@/hooks/useToday';

import { useStyles } from './styles';

interface VerificationCardProps {
  resource: Resource;
  onReport: () => void;
}

export function VerificationCard({ resource, onReport }: VerificationCardProps): ReactElement {
  const { t } = useTranslation('directory');
  const styles = useStyles();
  const today = useToday();
  const { verifiedAt, isStaffVerified, source } = resource;
  const dateKey = isStaffVerified ? 'detail.verifiedByStaff' : 'detail.verifiedBySource';
  const isFromSource = source !== null && !isStaffVerified;
  return (
    <RowGroup>
      <View style={styles.verification}>
        {isOutdated(resource, today) && (
          <Tag tone="warning" icon="alert-outline" label={t('resource.outdated')} />
        )}
        <Text variant="bodyStrong">
          {verifiedAt ? t(dateKey, { date: formatLongDate(verifiedAt) }) : t('detail.notVerified')}
        </Text>
        {isFromSource && <Text variant="secondary">{t('detail.source', { source })}</Text>}
        <Text variant="secondary">
          {t(isFromSource ? 'detail.sourceNote' : 'detail.staffNote')}
        </Text>
      </View>
      <InfoRow icon="flag-outline" title={t('report.title')} onPress={onReport} />
    </RowGroup>
  );
}

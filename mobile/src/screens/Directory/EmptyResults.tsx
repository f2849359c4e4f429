import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { HelpButton } from '@/components/HelpButton';
import { IconTile } from '@/components/IconTile';
import { CallReferralButton } from '@/components/ReferralCard';
import { Text } from '@/components/Text';
import { NO_FILTERS } from '@/domain/directoryResults';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';

import { useStyles } from './styles';
import type { Directory } from './types';

/** Compact, so that the resources that serve the county stay in view below it. */
export function EmptyResults({ directory }: { directory: Directory }): ReactElement {
  const { t } = useTranslation('directory');
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const { county, onChangeFilters, query } = directory;
  const title = query.isSearch ? t('results.noMatchTitle') : t('results.emptyTitle', { county });
  useAnnouncement(title);
  return (
    <Card style={styles.emptyCard}>
      <View style={styles.emptySummary}>
        {!isNarrow && <IconTile icon="map-search-outline" />}
        <View aria-live="polite" style={styles.fill}>
          <Text variant="heading">{title}</Text>
          <Text variant="secondary">
            {t(query.isSearch ? 'results.noMatchMessage' : 'results.emptyMessage')}
          </Text>
        </View>
      </View>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('filters.clear')}
          onPress={() => onChangeFilters(NO_FILTERS)}
        />
        <CallReferralButton />
      </ButtonRow>
      {/* The search may have missed words that describe a crisis. */}
      {query.isSearch && <HelpButton />}
    </Card>
  );
}

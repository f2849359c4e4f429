import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { WrapRow } from '@/components/WrapRow';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { DirectoryList } from './DirectoryList';
import { DirectoryMap } from './DirectoryMap';
import { useStyles } from './styles';
import type { Directory } from './types';
import { useDirectoryResults } from './useDirectoryResults';

const VIEWS = ['list', 'map'] as const;

export function CountyDirectory(props: Omit<Directory, 'query'>): ReactElement {
  const { t } = useTranslation('directory');
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const [view, setView] = useState<(typeof VIEWS)[number]>('list');
  const query = useDirectoryResults(props.county, props.filters, props.selection.position);
  const directory = { ...props, query };
  return (
    <Screen
      isScrollable={false}
      header={
        // Unlike the standard title row, this one wraps, which large text requires.
        <WrapRow style={styles.titleRow}>
          <Text variant="headline">{t('title')}</Text>
          <SegmentedControl
            label={t('view.label')}
            options={VIEWS.map((value) => ({ value, label: t(`view.${value}`) }))}
            value={view}
            onChange={setView}
            style={isLargeText ? styles.wideViewControl : styles.viewControl}
          />
        </WrapRow>
      }
    >
      {view === 'list' ? (
        <DirectoryList directory={directory} />
      ) : (
        <DirectoryMap directory={directory} onShowList={() => setView('list')} />
      )}
    </Screen>
  );
}

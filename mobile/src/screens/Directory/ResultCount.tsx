import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text, type TextProps } from '@/components/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import type { Directory } from './types';

export function ResultCount({
  directory: { county, query },
  ...textProps
}: { directory: Directory } & TextProps): ReactElement {
  const { t } = useTranslation('directory');
  const count = query.results?.primary.length;
  const key = query.isSearch ? 'results.matchCount' : 'results.count';
  const label = count === undefined ? undefined : t(key, { count, county });
  useAnnouncement(label);
  return (
    <Text aria-live="polite" {...textProps}>
      {label}
    </Text>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Draft } from '@/api/generated/schema';
import { SECTION_COUNT } from '@/domain/assessment';
import { useAppTheme } from '@/theme/useAppTheme';

import { Button } from '../Button';
import { joinLabels } from '../joinLabels';
import { TileCard } from './TileCard';

interface DraftCardProps {
  draft: Draft;
  /** Gives Continue the look of the screen's main button. */
  isMainAction?: boolean;
  right?: ReactNode;
}

export function DraftCard({ draft, isMainAction = false, right }: DraftCardProps): ReactElement {
  const { t } = useTranslation(['plan', 'common']);
  const { pastels } = useAppTheme();
  const navigation = useNavigation();
  const { id, subjectLabel, section } = draft;
  const label = t('common:actions.continue');
  return (
    <TileCard
      icon="clipboard-edit-outline"
      colors={pastels.yellow}
      title={subjectLabel ? t('draft.titleForSubject', { label: subjectLabel }) : t('draft.title')}
      description={t('draft.progress', { section, sectionCount: SECTION_COUNT })}
      right={right}
    >
      <Button
        isCompact
        variant={isMainAction ? 'primary' : 'tonal'}
        label={label}
        aria-label={joinLabels(label, subjectLabel)}
        onPress={() => navigation.navigate('Assessment', { draftId: id })}
      />
    </TileCard>
  );
}

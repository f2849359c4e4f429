import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Milestone } from '@/domain/milestones';
import { getBottomBarOffset } from '@/hooks/useScreenInsets';
import { createStyles } from '@/theme/createStyles';
import { sizes, spacing } from '@/theme/tokens';

import { MilestoneCard } from './MilestoneCard';

const DURATIONS_MS = { step: 2_500, section: 4_000, plan: 6_000 } as const;

type ShowMilestone = (milestone: Milestone | null) => void;

const MilestoneContext = createContext<ShowMilestone | null>(null);

/** Returns a stable function that shows a milestone, or hides the current one when given null. */
export function useShowMilestone(): ShowMilestone {
  const showMilestone = use(MilestoneContext);
  if (!showMilestone) throw new Error('useShowMilestone requires a MilestoneProvider');
  return showMilestone;
}

export function MilestoneProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const bottom = getBottomBarOffset(useSafeAreaInsets().bottom) + sizes.tabBar + spacing.md;
  const [milestone, setMilestone] = useState<Milestone | null>(null);

  useEffect(() => {
    if (!milestone) return;
    const timer = setTimeout(() => setMilestone(null), DURATIONS_MS[milestone.scope]);
    return () => clearTimeout(timer);
  }, [milestone]);

  return (
    <MilestoneContext value={setMilestone}>
      {children}
      {/* Always mounted, because a live region announces only changes to its content. */}
      <View aria-live="polite" collapsable={false} style={[styles.region, { bottom }]}>
        {milestone && <MilestoneCard key={milestone.doneCount} milestone={milestone} />}
      </View>
    </MilestoneContext>
  );
}

const useStyles = createStyles(() => ({
  region: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'none' },
}));

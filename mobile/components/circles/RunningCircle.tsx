import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Banner, Screen } from '@/components/ui';
import { useTightFit } from '@/hooks/circles';
import { useStyles, type Theme } from '@/theme';
import type { CircleView } from '@/utils/circles/view';
import { CircleGrid } from './grid/CircleGrid';
import { Legend } from './grid/Legend';
import { PayContribution } from './PayContribution';
import type { OpenSheet } from './sheets/subject';
import { TurnCard } from './TurnCard';

const SHORT_SCREEN_GRID_RATIO = 0.6;

interface RunningCircleProps {
  view: CircleView;
  header: ReactNode;
  onOpen: OpenSheet;
}

/** Circle Detail for a circle that has started: all of it is in sight without scrolling. */
export function RunningCircle({ view, header, onOpen }: RunningCircleProps) {
  const styles = useStyles(createStyles);
  // With no room for it all, the page scrolls, rather than squeeze the grid away.
  const { short } = useTightFit();
  const { height } = useWindowDimensions();
  const cancelled = view.circle.state === 'cancelled';
  const delayed = view.circle.rounds.find((round) => round.payout === 'delayed');
  return (
    <Screen
      scroll={short}
      padded={false}
      header={header}
      footer={!cancelled && <PayContribution view={view} />}
    >
      <View style={styles.top}>
        <TurnCard view={view} onOpen={onOpen} />
        {delayed && (
          <Banner
            tone="due"
            message={`The bank refused round ${delayed.round}'s ${cancelled ? 'refund' : 'payout'}. The money is still in the pot, and we keep trying.`}
          />
        )}
      </View>
      <View style={short ? { height: height * SHORT_SCREEN_GRID_RATIO } : styles.fill}>
        <CircleGrid view={view} onOpen={onOpen} />
        <Legend cancelled={cancelled} />
      </View>
    </Screen>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    fill: { flex: 1 },
    top: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.xs,
      paddingBottom: spacing.sm,
    },
  });

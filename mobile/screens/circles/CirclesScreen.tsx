import { StyleSheet, View } from 'react-native';
import { CircleCard, InvitationCard } from '@/components/circles';
import { OfflineNotice, PagedList, TabHeader } from '@/components/shell';
import { EmptyState, IconButton, Screen, SectionLabel } from '@/components/ui';
import { useMe } from '@/hooks';
import { useToday } from '@/hooks/circles';
import type { TabProps } from '@/navigation/types';
import { useListCirclesInfiniteQuery } from '@/store/circles';
import { itemsOf } from '@/store/pages';
import { useStyles, type Theme } from '@/theme';
import { arrangeCircles, countWaiting } from '@/utils/circles/needs';

export const useCirclesBadge = () =>
  countWaiting(itemsOf(useListCirclesInfiniteQuery().data), useMe().id, useToday());

export function CirclesScreen({ navigation }: TabProps<'Circles'>) {
  const styles = useStyles(createStyles);
  const today = useToday();
  const query = useListCirclesInfiniteQuery();
  const items = arrangeCircles(itemsOf(query.currentData), useMe().id, today);
  const start = { label: 'Start a circle', onPress: () => navigation.navigate('CircleEditor') };

  return (
    <Screen
      header={
        <>
          <TabHeader
            title="Circles"
            actions={
              <IconButton icon="add" tone="accent" label="New circle" onPress={start.onPress} />
            }
          />
          <OfflineNotice query={query} />
        </>
      }
    >
      <PagedList
        query={{
          ...query,
          currentData: query.currentData && { pages: [{ items, nextCursor: null }] },
        }}
        keyExtractor={({ circle }) => circle.id}
        getItemType={({ need }) => need.section}
        renderItem={({ item: { circle, need, opensSection } }) => {
          const card = {
            circle,
            today,
            onOpen: () => navigation.navigate('CircleDetail', { circleId: circle.id }),
          };
          return (
            <>
              {opensSection && <SectionLabel label={need.section} />}
              <View style={styles.card}>
                {need.section === 'Invitation' ? (
                  <InvitationCard {...card} />
                ) : (
                  <CircleCard {...card} need={need} />
                )}
              </View>
            </>
          );
        }}
        empty={
          <EmptyState
            icon="sync-circle-outline"
            title="No circles yet"
            message="Save with people you trust. Everyone pays each round, and one member collects the pot."
            action={start}
          />
        }
      />
    </Screen>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    card: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  });

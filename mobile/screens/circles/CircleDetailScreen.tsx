import { CircleDetail } from '@/components/circles';
import { OfflineNotice } from '@/components/shell';
import { EmptyState, Header, QueryState, Screen } from '@/components/ui';
import { useMe } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { useGetCircleQuery } from '@/store/circles';
import { toFailure } from '@/utils/errors';

export function CircleDetailScreen({ route, navigation }: ScreenProps<'CircleDetail'>) {
  const query = useGetCircleQuery({ id: route.params.circleId });
  const myId = useMe().id;
  const circle = query.currentData;
  const me = circle?.members.find(({ userId }) => userId === myId);
  const shutOut = toFailure(query.error).code === 'not_found';

  if (circle && me && !shutOut)
    return (
      <CircleDetail
        key={circle.id}
        circle={circle}
        me={me}
        notice={<OfflineNotice query={query} />}
      />
    );

  return (
    <Screen header={<Header title="Circle" />}>
      {shutOut ? (
        <EmptyState
          icon="people-outline"
          tone="neutral"
          title="You are not in this circle"
          message="Ask its organiser to invite you, with the number that you use on Zagaye."
          action={{
            label: 'See my circles',
            onPress: () => navigation.popTo('Tabs', { screen: 'Circles' }),
          }}
        />
      ) : (
        <QueryState query={{ ...query, data: undefined }}>{() => null}</QueryState>
      )}
    </Screen>
  );
}

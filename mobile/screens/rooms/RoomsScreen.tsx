import type { RoomCategory } from '@zagaye/contract';
import { useState } from 'react';
import { Gutter } from '@/components/market';
import { RoomCard } from '@/components/rooms';
import { OfflineNotice, PagedList, TabHeader } from '@/components/shell';
import {
  EmptyState,
  FilterPills,
  IconButton,
  Screen,
  SearchField,
  SegmentedControl,
  Stack,
} from '@/components/ui';
import { useSearch } from '@/hooks/forms';
import type { TabProps } from '@/navigation/types';
import { useListRoomsInfiniteQuery } from '@/store/rooms';
import { CATEGORY_OPTIONS } from '@/utils/rooms';

const SCOPES = [
  { value: 'all', label: 'Discover' },
  { value: 'mine', label: 'My rooms' },
] as const;

const CATEGORIES = [{ value: undefined, label: 'All' }, ...CATEGORY_OPTIONS];

export function RoomsScreen({ navigation }: TabProps<'Rooms'>) {
  const [scope, setScope] = useState<'all' | 'mine'>('all');
  const [category, setCategory] = useState<RoomCategory>();
  const { search, field } = useSearch();
  const rooms = useListRoomsInfiniteQuery({ scope, category, search });
  const create = { label: 'Create a room', onPress: () => navigation.navigate('RoomEditor', {}) };

  function emptyState() {
    if (search || category)
      return {
        title: 'No rooms found',
        message: 'Try another search, or start the room yourself.',
        action: create,
      };
    if (scope === 'all')
      return {
        title: 'No rooms yet',
        message: 'Start one for your street, trade, faith or class.',
        action: create,
      };
    return {
      title: 'You are not in a room yet',
      message: 'Rooms that you join or create will show here.',
      action: { label: 'Find a room', onPress: () => setScope('all') },
    };
  }

  return (
    <Screen
      header={
        <TabHeader
          title="Rooms"
          actions={
            <IconButton icon="add" tone="accent" label="New room" onPress={create.onPress} />
          }
        />
      }
    >
      <OfflineNotice query={rooms} />
      <Gutter>
        <Stack gap="sm">
          <SegmentedControl label="Room lists" options={SCOPES} value={scope} onChange={setScope} />
          <SearchField label="Search rooms" {...field} />
          <FilterPills
            label="Category"
            options={CATEGORIES}
            value={category}
            onChange={setCategory}
          />
        </Stack>
      </Gutter>
      <PagedList
        query={rooms}
        keyExtractor={(room) => room.id}
        renderItem={({ item }) => (
          <Gutter>
            <RoomCard room={item} />
          </Gutter>
        )}
        empty={<EmptyState icon="people-outline" {...emptyState()} />}
      />
    </Screen>
  );
}

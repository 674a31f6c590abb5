import { formatNaira, isRoomMember, type Room } from '@zagaye/contract';
import { Banner, Button, Text } from '@/components/ui';
import { useAppNavigation, useMe, useOnline } from '@/hooks';
import { useAttempt } from '@/hooks/market';
import { useJoinRoomMutation } from '@/store/rooms';

/** The way into a room for this user, or why there is none. */
export function RoomDoor({ room }: { room: Room }) {
  const navigation = useAppNavigation();
  const me = useMe();
  const online = useOnline();
  const attempt = useAttempt();
  const [joinRoom, { isLoading }] = useJoinRoomMutation();
  const openChat = () =>
    navigation.navigate('Conversation', { conversationId: room.conversationId }, { pop: true });
  const pay = () =>
    navigation.navigate('PaymentConfirm', {
      request: { purpose: 'room_fee', recipient: { roomId: room.id } },
    });

  async function join() {
    if ((await attempt(joinRoom({ id: room.id }))) && navigation.isFocused()) openChat();
  }

  if (isRoomMember(room.myStanding))
    return <Button label="Open chat" icon="chatbubbles-outline" onPress={openChat} />;
  if (room.myStanding === 'removed') {
    return (
      <Banner
        tone="neutral"
        message="You can’t join this room again unless its owner allows you back."
      />
    );
  }
  if (room.myStanding === 'joining') {
    return (
      <Banner
        tone="due"
        message="Your payment is processing and your money is safe. You’ll be let in as soon as it lands."
      />
    );
  }
  if (room.feeKobo === 0)
    return <Button label="Join room" busy={isLoading} disabled={!online} onPress={join} />;
  return (
    <>
      {me.tier === 0 ? (
        <Button label="Verify to join" onPress={() => navigation.navigate('Verification')} />
      ) : (
        <Button label={`Join for ${formatNaira(room.feeKobo)}`} disabled={!online} onPress={pay} />
      )}
      <Text variant="footnote" tone="secondary" align="center">
        No refund if you leave or are removed.
      </Text>
    </>
  );
}

import type { Message } from '@zagaye/contract';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AuctionCard } from '@/components/auctions';
import { Photo } from '@/components/media';
import { VoiceNote } from '@/components/media/VoiceNote';
import { OrderCard } from '@/components/orders';
import { PaymentCard } from '@/components/payments';
import { Stack, Text, Touchable } from '@/components/ui';
import { keptFileUri } from '@/services/offline/kept-files';
import { fileNameOf, type Unsent } from '@/store/chats/outbox';
import { useStyles, type Theme } from '@/theme';

const PHOTO_SIDE = 208;

interface MessageContentProps {
  message: Message;
  /** Set while the message is in the outbox. */
  unsent?: Unsent;
  onOpenPhoto: (url: string) => void;
  onLongPress: () => void;
}

export function MessageContent({ message, unsent, onOpenPhoto, onLongPress }: MessageContentProps) {
  const styles = useStyles(createStyles);
  const { kind, body, mediaUrl, refId } = message;

  if (kind === 'text') return <Text>{body}</Text>;

  if (refId) {
    // The list reuses rows, and no card may start from another card's state.
    return (
      <View key={refId} style={styles.attachment}>
        {kind === 'order' && <OrderCard orderId={refId} />}
        {kind === 'payment' && <PaymentCard paymentId={refId} />}
        {kind === 'auction' && <AuctionCard auctionId={refId} />}
      </View>
    );
  }

  if (!mediaUrl && !unsent) {
    return (
      <Text tone="secondary">This {kind === 'photo' ? 'photo' : 'voice note'} was deleted.</Text>
    );
  }

  return (
    <Stack gap="xs" style={styles.attachment}>
      {kind === 'voice' ? (
        <VoiceNote url={mediaUrl} durationSec={message.durationSec} />
      ) : unsent ? (
        <UnsentPhoto key={unsent.clientId} fileName={fileNameOf(unsent)} />
      ) : (
        <Touchable
          label="Open photo"
          onPress={() => mediaUrl && onOpenPhoto(mediaUrl)}
          onLongPress={onLongPress}
          style={styles.photo}
        >
          <Photo url={mediaUrl} size={PHOTO_SIDE} />
        </Touchable>
      )}
      {body ? <Text>{body}</Text> : null}
    </Stack>
  );
}

function UnsentPhoto({ fileName }: { fileName: string }) {
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => void keptFileUri(fileName).then(setUri), [fileName]);
  return <Photo url={null} localUri={uri} size={PHOTO_SIDE} label="Unsent photo" />;
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    attachment: { paddingVertical: spacing.xxs },
    photo: { alignSelf: 'flex-start' },
  });

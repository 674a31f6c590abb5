import { LIMITS, messageText, type Conversation } from '@zagaye/contract';
import { StyleSheet } from 'react-native';
import { PermissionNotice, Sheet } from '@/components/shared';
import { Banner, Icon, IconButton, Row, Stack, Text, useToast } from '@/components/ui';
import { useDraft } from '@/hooks/chats/useDraft';
import { usePhotoPicker } from '@/hooks/media/usePhotoPicker';
import { useVoiceRecorder } from '@/hooks/media/useVoiceRecorder';
import type { PhotoSource } from '@/services/media/photos';
import { sendMessage, type Content } from '@/store/chats/outbox';
import { useAppDispatch } from '@/store/hooks';
import { useStyles, type Theme } from '@/theme';
import { formatSeconds } from '@/utils/chats';
import { errorText } from '@/utils/errors';
import { AttachMenu } from './AttachMenu';
import { MessageInput } from './MessageInput';
import { RecordButton } from './RecordButton';

const PHOTOS_AT_ONCE = 10;

export function Composer({ chat }: { chat: Conversation }) {
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const toast = useToast();
  const photos = usePhotoPicker();
  const recorder = useVoiceRecorder();
  const [typed, setTyped] = useDraft(chat.id);
  const { data: body, error } = messageText.safeParse(typed);

  const send = (content: Content) =>
    dispatch(sendMessage(chat.id, content)).catch((failure) => toast.error(errorText(failure)));

  function sendText() {
    if (!body) return;
    setTyped('');
    void send({ kind: 'text', body });
  }

  async function sendPhotos(source: PhotoSource) {
    for (const { uri } of await photos.pick(source, PHOTOS_AT_ONCE))
      await send({ kind: 'photo', uri });
  }

  async function sendVoiceNote() {
    const note = await recorder.finish();
    if (note) await send({ kind: 'voice', ...note });
    else toast.error('Nothing was recorded. Hold the button and speak.');
  }

  return (
    <Stack gap="sm" style={styles.composer}>
      {error && typed.length > LIMITS.messageCharacters && (
        <Banner tone="late" message={error.issues[0]?.message} />
      )}
      <Row gap="xxs" align="flex-end" style={styles.pill}>
        {recorder.hasNote ? (
          <Row fill gap="xs">
            <IconButton
              icon="trash-outline"
              tone="late"
              label="Discard recording"
              onPress={recorder.finish}
            />
            <Icon
              name={recorder.phase === 'recording' ? 'ellipse' : 'stop'}
              size="xs"
              tone="late"
            />
            <Text role="timer" weight="semibold" style={styles.timer}>
              {formatSeconds(recorder.seconds)}
            </Text>
            <Text variant="subhead" tone="secondary" numberOfLines={1} style={styles.state}>
              {recorder.phase === 'recording' ? 'Recording' : 'Recording stopped'}
            </Text>
          </Row>
        ) : (
          <>
            <AttachMenu peer={chat.peer} onGallery={() => sendPhotos('gallery')} />
            <MessageInput value={typed} onChangeText={setTyped} />
            <IconButton
              icon="camera-outline"
              tone="secondary"
              label="Take a photo"
              onPress={() => sendPhotos('camera')}
            />
          </>
        )}
        {typed.trim() && !recorder.hasNote ? (
          <IconButton
            filled
            icon="arrow-up"
            label="Send message"
            disabled={!body}
            onPress={sendText}
          />
        ) : (
          <RecordButton recorder={recorder} onSend={sendVoiceNote} />
        )}
      </Row>

      <Sheet visible={photos.cameraDenied} onClose={photos.dismissDenial} title="Take a photo">
        <PermissionNotice permission="camera" />
      </Sheet>
      <Sheet
        visible={recorder.phase === 'denied'}
        onClose={recorder.dismissDenial}
        title="Record a voice note"
      >
        <PermissionNotice permission="microphone" />
      </Sheet>
    </Stack>
  );
}

const createStyles = ({ colors, spacing, sizes }: Theme) =>
  StyleSheet.create({
    composer: { padding: spacing.md },
    pill: {
      padding: spacing.xs - sizes.border,
      borderRadius: sizes.control / 2,
      borderWidth: sizes.border,
      borderColor: colors.line,
      backgroundColor: colors.card,
    },
    timer: { fontVariant: ['tabular-nums'] },
    state: { flex: 1, marginLeft: spacing.xs },
  });

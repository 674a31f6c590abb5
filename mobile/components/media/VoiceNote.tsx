import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, Row, Spinner, Text } from '@/components/ui';
import { useStyles, type Theme } from '@/theme';
import { formatSeconds } from '@/utils/chats';
import { VoicePlayerContext } from './VoicePlayer';

interface VoiceNoteProps {
  /** Null until the note has been uploaded. */
  url: string | null;
  durationSec: number | null;
}

/** It needs a VoicePlayer above it. */
export function VoiceNote({ url, durationSec }: VoiceNoteProps) {
  const styles = useStyles(createStyles);
  const player = use(VoicePlayerContext);
  const playback = player?.playback?.url === url ? player.playback : null;
  const playing = playback?.paused === false;
  const percent = durationSec
    ? Math.min(100, Math.round((100 * (playback?.seconds ?? 0)) / durationSec))
    : 0;

  return (
    <Row style={styles.note}>
      <IconButton
        filled
        icon={playing ? 'pause' : 'play'}
        label={playing ? 'Pause voice note' : 'Play voice note'}
        disabled={!url}
        onPress={() => url && player?.toggle(url)}
      />
      <View
        role="progressbar"
        aria-label="Played"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.played, { width: `${percent}%` }]} />
      </View>
      {playing && playback.seconds === null ? (
        <Spinner />
      ) : (
        <Text variant="footnote" tone="secondary" style={styles.time}>
          {formatSeconds(playback?.seconds ?? durationSec ?? 0)}
        </Text>
      )}
    </Row>
  );
}

const createStyles = ({ colors, spacing, radii, sizes }: Theme) =>
  StyleSheet.create({
    note: {
      maxWidth: sizes.dialog,
      padding: spacing.xs,
      paddingRight: spacing.lg,
      borderRadius: radii.pill,
      borderWidth: sizes.border,
      borderColor: colors.line,
      backgroundColor: colors.card,
    },
    track: {
      flex: 1,
      height: spacing.xs,
      overflow: 'hidden',
      borderRadius: radii.pill,
      backgroundColor: colors.line,
    },
    played: { flex: 1, backgroundColor: colors.accent },
    time: { fontVariant: ['tabular-nums'] },
  });

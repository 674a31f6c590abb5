import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Touchable } from '@/components/ui';
import type { VoiceRecorder } from '@/hooks/media/useVoiceRecorder';
import { useStyles, type Theme } from '@/theme';

interface RecordButtonProps {
  recorder: VoiceRecorder;
  onSend: () => void;
}

/**
 * Hold to record, and let go to send. After a tap, or a thumb that slides off, it records on until
 * tapped again, which also serves anyone who can't hold.
 */
export function RecordButton({ recorder, onSend }: RecordButtonProps) {
  const styles = useStyles(createStyles);
  const beganThisPress = useRef(false);

  function touchDown() {
    beganThisPress.current = recorder.phase === 'idle';
    if (beganThisPress.current) void recorder.start();
  }

  function letGo() {
    const began = beganThisPress.current;
    beganThisPress.current = false;
    // A screen reader presses without touching down first.
    if (recorder.phase === 'idle' && !began) void recorder.start();
    else if (recorder.hasNote && (!began || recorder.seconds > 0)) onSend();
  }

  return (
    <Touchable
      label={recorder.hasNote ? 'Send voice note' : 'Record a voice note'}
      onPressIn={touchDown}
      onPress={letGo}
      style={styles.button}
    >
      <Icon name={recorder.hasNote ? 'arrow-up' : 'mic'} tone="onFill" />
    </Touchable>
  );
}

const createStyles = ({ colors, radii }: Theme) =>
  StyleSheet.create({
    button: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.accentFill,
      userSelect: 'none',
    },
  });

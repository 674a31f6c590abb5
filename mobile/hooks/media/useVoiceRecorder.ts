import { useIsFocused } from '@react-navigation/native';
import { LIMITS, SECOND_MS } from '@zagaye/contract';
import { requestRecordingPermissionsAsync, useAudioRecorder } from 'expo-audio';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useToast } from '@/components/ui';
import { haptics } from '@/services/device';
import { prepareAudioFor, VOICE_RECORDING } from '@/services/media/voice';
import { selectForeground } from '@/store/connection';
import { useAppSelector } from '@/store/hooks';

const TICK_MS = 200;
const LONGEST_MS = LIMITS.voiceNoteSeconds * SECOND_MS;

/** At the limit, or when the user turns away, it stops and holds the note for her to send or discard. */
export function useVoiceRecorder() {
  const recorder = useAudioRecorder(VOICE_RECORDING);
  const toast = useToast();
  const focused = useIsFocused();
  const foreground = useAppSelector(selectForeground);
  const [phase, setPhase] = useState<'idle' | 'denied' | 'starting' | 'recording' | 'stopped'>(
    'idle',
  );
  const [elapsedMs, setElapsedMs] = useState(0);
  const stopping = useRef<Promise<string | null>>(null);

  async function start() {
    setPhase('starting');
    setElapsedMs(0);
    try {
      if (!(await requestRecordingPermissionsAsync()).granted) return setPhase('denied');
      await stopping.current;
      stopping.current = null;
      await prepareAudioFor('recording');
      // Given its options again, a phone's recorder writes to a new file.
      await recorder.prepareToRecordAsync(VOICE_RECORDING);
      recorder.record();
      haptics.tap();
      setPhase('recording');
    } catch {
      setPhase('idle');
      toast.error('We couldn’t start the microphone. Another app may be using it.');
    }
  }

  const stop = () =>
    (stopping.current ??= recorder
      .stop()
      .then(() => prepareAudioFor('playing'))
      .then(() => recorder.uri)
      .catch(() => null));

  const tick = useEffectEvent(() => {
    const { durationMillis } = recorder.getStatus();
    setElapsedMs(Math.min(durationMillis, LONGEST_MS));
    if (focused && foreground && durationMillis < LONGEST_MS - TICK_MS) return;
    setPhase('stopped');
    void stop();
  });

  useEffect(() => {
    if (phase !== 'recording') return;
    const timer = setInterval(() => tick(), TICK_MS);
    return () => clearInterval(timer);
  }, [phase]);

  /** Ends the recording, and gives the note if there is one. */
  async function finish() {
    setPhase('idle');
    const uri = await stop();
    return uri ? { uri, durationSec: Math.max(1, Math.round(elapsedMs / SECOND_MS)) } : null;
  }

  return {
    phase,
    hasNote: phase === 'recording' || phase === 'stopped',
    seconds: Math.round(elapsedMs / SECOND_MS),
    start,
    finish,
    dismissDenial: () => setPhase('idle'),
  };
}

export type VoiceRecorder = ReturnType<typeof useVoiceRecorder>;

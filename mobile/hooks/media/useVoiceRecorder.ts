import { useIsFocused } from '@react-navigation/native';
import { LIMITS, SECOND_MS } from '@zagaye/contract';
import { useAudioRecorder } from 'expo-audio';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useToast } from '@/components/ui';
import { haptics } from '@/services/device';
import { ensureMicrophonePermission, setAudioMode, VOICE_RECORDING } from '@/services/media/voice';

const POLL_INTERVAL_MS = 200;
const MAX_DURATION_MS = LIMITS.voiceNoteSeconds * SECOND_MS;

/**
 * Records one voice note. At the duration limit, on blur, in the background or on an interruption,
 * it stops and keeps the recording for the user to send or discard.
 */
export function useVoiceRecorder() {
  const recorder = useAudioRecorder(VOICE_RECORDING);
  const toast = useToast();
  const focused = useIsFocused();
  const [phase, setPhase] = useState<'idle' | 'denied' | 'starting' | 'recording' | 'stopped'>(
    'idle',
  );
  const [elapsedMs, setElapsedMs] = useState(0);
  const pendingStop = useRef<Promise<string | null>>(null);

  async function start() {
    setPhase('starting');
    setElapsedMs(0);
    try {
      if (!(await ensureMicrophonePermission())) return setPhase('denied');
      await pendingStop.current;
      pendingStop.current = null;
      // iOS suppresses haptics while recording.
      haptics.tap();
      await setAudioMode('recording');
      // Passing the options again makes the native recorder create a new output file.
      await recorder.prepareToRecordAsync(VOICE_RECORDING);
      recorder.record();
      setPhase('recording');
    } catch {
      setPhase('idle');
      toast.error('We couldn’t start the microphone. Another app may be using it.');
    }
  }

  const stopRecorder = () =>
    (pendingStop.current ??= recorder
      .stop()
      .then(() => setAudioMode('playback'))
      .then(() => recorder.uri)
      .catch(() => null));

  const pollStatus = useEffectEvent(({ inBackground = false } = {}) => {
    const { durationMillis, isRecording } = recorder.getStatus();
    // A recorder that the system has stopped reports a duration of 0.
    if (durationMillis > 0) setElapsedMs(Math.min(durationMillis, MAX_DURATION_MS));
    const isAtLimit = durationMillis >= MAX_DURATION_MS - POLL_INTERVAL_MS;
    if (isRecording && focused && !inBackground && !isAtLimit) return;
    setPhase('stopped');
    void stopRecorder();
  });

  useEffect(() => {
    if (phase !== 'recording') return;
    const timer = setInterval(() => pollStatus(), POLL_INTERVAL_MS);
    // Timers are suspended in the background, and expo-audio would resume recording on return.
    const subscription = AppState.addEventListener('change', (state) =>
      pollStatus({ inBackground: state === 'background' }),
    );
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [phase]);

  /** Stops recording. Returns the file's URI and duration, or null if no file was written. */
  async function finish() {
    setPhase('idle');
    const uri = await stopRecorder();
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

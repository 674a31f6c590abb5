import { useFocusEffect } from '@react-navigation/native';
import { useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import {
  createContext,
  useCallback,
  useEffect,
  useEffectEvent,
  useState,
  type PropsWithChildren,
} from 'react';
import { useToast } from '@/components/ui';
import { useServices } from '@/context/services';
import { toPlayable } from '@/services/media/playable';
import { setAudioMode } from '@/services/media/voice';

interface Playback {
  url: string;
  paused: boolean;
  /** Null until the first sound. */
  seconds: number | null;
}

export const VoicePlayerContext = createContext<{
  playback: Playback | null;
  toggle: (url: string) => void;
} | null>(null);

/** Plays one voice note at a time. It stands above the list, so a note plays on when its row scrolls away. */
export function VoicePlayer({ children }: PropsWithChildren) {
  const [playback, setPlayback] = useState<Playback | null>(null);
  useFocusEffect(useCallback(() => () => setPlayback(null), []));

  const toggle = (url: string) =>
    setPlayback(
      playback?.url === url
        ? { ...playback, paused: !playback.paused }
        : { url, paused: false, seconds: null },
    );

  return (
    <VoicePlayerContext value={{ playback, toggle }}>
      {children}
      {playback && (
        <Sound
          key={playback.url}
          url={playback.url}
          paused={playback.paused}
          onProgress={(seconds) => setPlayback((now) => now && { ...now, seconds })}
          onEnd={() => setPlayback(null)}
        />
      )}
    </VoicePlayerContext>
  );
}

interface SoundProps extends Pick<Playback, 'url' | 'paused'> {
  onProgress: (seconds: number) => void;
  onEnd: () => void;
}

/** Holds the phone's player only for as long as a note is playing. */
function Sound({ url, paused, onProgress, onEnd }: SoundProps) {
  const { api } = useServices();
  const toast = useToast();
  const player = useAudioPlayer(null, { updateInterval: 200 });
  const status = useAudioPlayerStatus(player);
  const [loaded, setLoaded] = useState(false);

  const reportFailure = useEffectEvent((hint = 'Check your connection and try again.') => {
    toast.error(`We couldn’t play that voice note. ${hint}`);
    onEnd();
  });
  const handleStatus = useEffectEvent(({ error, didJustFinish, currentTime }: typeof status) => {
    if (error) reportFailure();
    else if (didJustFinish) onEnd();
    else if (currentTime > 0) onProgress(currentTime);
  });
  useEffect(() => handleStatus(status), [status]);

  useEffect(() => {
    let mounted = true;
    Promise.all([toPlayable(api.mediaSource(url)), setAudioMode('playback')])
      .then(([source]) => {
        if (!mounted) return;
        player.replace(source);
        setLoaded(true);
      })
      .catch(() => mounted && reportFailure());
    return () => void (mounted = false);
  }, [api, player, url]);

  useEffect(() => {
    if (!loaded) return;
    try {
      if (paused) player.pause();
      else player.play();
    } catch {
      // iOS throws if it cannot activate the audio session, as during a phone call.
      reportFailure('Another app or a call is using the speaker.');
    }
  }, [player, loaded, paused]);

  return null;
}

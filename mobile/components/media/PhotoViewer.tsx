import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Overlay } from '@/components/shared/Overlay';
import { ErrorState, IconButton, LoadingState, Row } from '@/components/ui';
import { useMediaSource } from '@/hooks';
import { useStyles, type Theme } from '@/theme';

interface PhotoViewerProps {
  /** The photo to show at full size. Null shows nothing. */
  url: string | null;
  onClose: () => void;
}

export function PhotoViewer({ url, onClose }: PhotoViewerProps) {
  const styles = useStyles(createStyles);
  const { bottom } = useSafeAreaInsets();
  if (!url) return null;
  return (
    <Overlay label="Photo" placement="bottom" onClose={onClose}>
      <View style={[styles.viewer, { paddingBottom: bottom }]}>
        <Row justify="flex-end" style={styles.bar}>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </Row>
        <FullPhoto key={url} url={url} />
      </View>
    </Overlay>
  );
}

function FullPhoto({ url }: { url: string }) {
  const styles = useStyles(createStyles);
  const source = useMediaSource(url, 'full');
  const [state, setState] = useState<'loading' | 'shown' | 'failed'>('loading');
  if (state === 'failed') {
    return <ErrorState title="We couldn’t load this photo" onRetry={() => setState('loading')} />;
  }
  return (
    <View style={styles.stage}>
      {state === 'loading' && <LoadingState />}
      <Image
        source={source}
        contentFit="contain"
        accessibilityLabel="The photo at full size"
        onLoad={() => setState('shown')}
        onError={() => setState('failed')}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const createStyles = ({ colors, spacing, sizes }: Theme) =>
  StyleSheet.create({
    viewer: { flex: 1, backgroundColor: colors.page },
    bar: { height: sizes.header, paddingHorizontal: spacing.sm },
    stage: { flex: 1, marginBottom: sizes.header },
  });

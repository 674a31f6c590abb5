import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Photo, PhotoViewer } from '@/components/media';
import { Touchable } from '@/components/ui';
import { useStyles, useTheme, type Theme } from '@/theme';

interface PhotoStripProps {
  /** Each opens at full size. */
  urls: string[];
}

export function PhotoStrip({ urls }: PhotoStripProps) {
  const styles = useStyles(createStyles);
  const side = useTheme().sizes.thumbnail.lg * 2;
  const [opened, setOpened] = useState<string | null>(null);
  const photos = urls.map((url, index) => (
    <Touchable
      key={index}
      label={`Photo ${index + 1} of ${urls.length}`}
      onPress={() => setOpened(url)}
    >
      <Photo url={url} size={side} style={urls.length === 1 && styles.alone} />
    </Touchable>
  ));
  return (
    <>
      {urls.length > 1 ? (
        <ScrollView horizontal style={styles.edgeToEdge} contentContainerStyle={styles.strip}>
          {photos}
        </ScrollView>
      ) : (
        photos
      )}
      <PhotoViewer url={opened} onClose={() => setOpened(null)} />
    </>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    edgeToEdge: { flexGrow: 0, marginHorizontal: -spacing.lg },
    strip: { gap: spacing.sm, paddingHorizontal: spacing.lg },
    alone: { width: '100%' },
  });

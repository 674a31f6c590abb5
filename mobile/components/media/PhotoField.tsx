import { useEffect, useEffectEvent, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionSheet, PermissionNotice } from '@/components/shared';
import { Field, Icon, Row, Spinner, Text, Touchable } from '@/components/ui';
import { usePhotoPicker } from '@/hooks/media/usePhotoPicker';
import { usePhotoUploads } from '@/hooks/media/usePhotoUploads';
import type { PhotoSource } from '@/services/media/photos';
import { useStyles, type Theme } from '@/theme';
import { Photo } from './Photo';

/** Three tiles fit in a row at 320 points wide. */
const TILE_SIZE = 88;

interface PhotoFieldProps {
  label: string;
  /** The photos that have been uploaded. */
  urls: string[];
  onChange: (urls: string[]) => void;
  /** How many photos there may be. */
  max: number;
  /** True while a photo is uploading or has failed to, when saving the form would lose it. */
  onBusyChange?: (busy: boolean) => void;
}

export function PhotoField({ label, urls, onChange, max, onBusyChange }: PhotoFieldProps) {
  const styles = useStyles(createStyles);
  const [choosing, setChoosing] = useState(false);
  const { pick, cameraDenied } = usePhotoPicker();
  const { waiting, add, retry, remove } = usePhotoUploads((url) => onChange([...urls, url]));
  const busy = waiting.length > 0;
  const room = max - urls.length - waiting.length;
  const addFrom = (source: PhotoSource) => () => void pick(source, room).then(add);

  const reportBusy = useEffectEvent((value: boolean) => onBusyChange?.(value));
  useEffect(() => void reportBusy(busy), [busy]);

  return (
    <Field label={label} error={waiting.find(({ problem }) => problem)?.problem}>
      <Row style={styles.tiles}>
        {urls.map((url, index) => (
          <Tile
            key={url}
            number={index + 1}
            onRemove={() => onChange(urls.filter((other) => other !== url))}
          >
            <Photo url={url} size={TILE_SIZE} label={`Photo ${index + 1}`} />
          </Tile>
        ))}
        {waiting.map(({ file, share, problem }, index) => (
          <Tile key={file.uri} number={urls.length + index + 1} onRemove={() => remove(file)}>
            <Photo url={null} localUri={file.uri} size={TILE_SIZE} />
            {problem ? (
              <Touchable label="Retry upload" onPress={() => retry(file)} style={styles.veil}>
                <Icon name="refresh" size="lg" tone="onFill" />
                <Text variant="caption" weight="semibold" tone="onFill">
                  Retry
                </Text>
              </Touchable>
            ) : (
              <View style={styles.veil}>
                <Spinner tone="onFill" label="Uploading" />
                <Text variant="caption" weight="semibold" tone="onFill">
                  {Math.round(share * 100)}%
                </Text>
              </View>
            )}
          </Tile>
        ))}
        {room > 0 && (
          <Touchable label="Add photo" onPress={() => setChoosing(true)} style={styles.add}>
            <Icon name="camera-outline" size="lg" tone="accent" />
            <Text variant="caption" weight="medium" tone="accent" align="center">
              Add photo
            </Text>
          </Touchable>
        )}
      </Row>
      {cameraDenied && <PermissionNotice permission="camera" />}
      <ActionSheet
        visible={choosing}
        onClose={() => setChoosing(false)}
        title="Add photo"
        actions={[
          { label: 'Take a photo', icon: 'camera-outline', onPress: addFrom('camera') },
          { label: 'Choose from gallery', icon: 'images-outline', onPress: addFrom('gallery') },
        ]}
      />
    </Field>
  );
}

function Tile({
  number,
  onRemove,
  children,
}: PropsWithChildren<{ number: number; onRemove: () => void }>) {
  const styles = useStyles(createStyles);
  return (
    <View>
      {children}
      <Touchable label={`Remove photo ${number}`} onPress={onRemove} style={styles.remove}>
        <View style={styles.cross}>
          <Icon name="close" size="sm" tone="onFill" />
        </View>
      </Touchable>
    </View>
  );
}

const createStyles = ({ colors, spacing, radii }: Theme) => {
  const tile = {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.sm,
  } as const;
  return StyleSheet.create({
    tiles: { flexWrap: 'wrap' },
    add: { ...tile, backgroundColor: colors.accentTint },
    veil: { ...tile, position: 'absolute', paddingTop: spacing.xl, backgroundColor: colors.scrim },
    remove: { position: 'absolute', right: 0, alignItems: 'flex-end', padding: spacing.xs },
    cross: { padding: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.toast },
  });
};

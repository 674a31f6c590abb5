import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionSheet, PermissionNotice } from '@/components/shared';
import { PersonAvatar } from '@/components/shell';
import { Banner, Icon, Spinner, Touchable } from '@/components/ui';
import { useMe } from '@/hooks';
import { usePhotoPicker } from '@/hooks/media/usePhotoPicker';
import { usePhotoUploads } from '@/hooks/media/usePhotoUploads';
import type { PhotoSource } from '@/services/media/photos';
import { useUpdateMeMutation } from '@/store/profile/api';
import { useStyles, type Theme } from '@/theme';
import { errorText } from '@/utils/errors';

/** My avatar, as the button that changes it. */
export function ProfilePhoto() {
  const styles = useStyles(createStyles);
  const me = useMe();
  const [choosing, setChoosing] = useState(false);
  const [updateMe, saving] = useUpdateMeMutation();
  const { pick, cameraDenied } = usePhotoPicker();
  const uploads = usePhotoUploads((photoUrl) => void updateMe({ photoUrl }));

  const busy = uploads.busy || saving.isLoading;
  const stuck = uploads.waiting.find((upload) => upload.problem);
  const problem = stuck?.problem ?? (saving.error && errorText(saving.error));
  const retry = () =>
    stuck ? uploads.retry(stuck.file) : void updateMe(saving.originalArgs ?? {});

  function replaceFrom(source: PhotoSource) {
    if (stuck) uploads.remove(stuck.file);
    void pick(source, 1).then(uploads.add);
  }

  return (
    <>
      <Touchable
        label="Change photo"
        disabled={busy}
        onPress={() => setChoosing(true)}
        style={styles.photo}
      >
        <PersonAvatar person={me} size="xxl" />
        <View style={styles.badge}>
          {busy ? (
            <Spinner tone="onFill" label="Saving photo" />
          ) : (
            <Icon name="camera" size="sm" tone="onFill" />
          )}
        </View>
      </Touchable>
      {cameraDenied && <PermissionNotice permission="camera" />}
      {problem && !busy ? (
        <Banner
          tone="late"
          title="Your photo was not saved"
          message={problem}
          action={{ label: 'Try again', onPress: retry }}
        />
      ) : null}
      <ActionSheet
        visible={choosing}
        onClose={() => setChoosing(false)}
        title="Profile photo"
        actions={[
          { label: 'Take a photo', icon: 'camera-outline', onPress: () => replaceFrom('camera') },
          {
            label: 'Choose from gallery',
            icon: 'images-outline',
            onPress: () => replaceFrom('gallery'),
          },
          me.photoUrl !== null && {
            label: 'Remove photo',
            icon: 'trash-outline',
            destructive: true,
            onPress: () => void updateMe({ photoUrl: null }),
          },
        ]}
      />
    </>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }: Theme) =>
  StyleSheet.create({
    photo: { alignSelf: 'center' },
    badge: {
      position: 'absolute',
      right: 0,
      bottom: 0,
      width: sizes.avatar.sm,
      height: sizes.avatar.sm,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      borderWidth: spacing.xxs,
      borderColor: colors.page,
      backgroundColor: colors.accentFill,
    },
  });

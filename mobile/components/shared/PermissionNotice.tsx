import { Banner } from '@/components/ui';
import { openSettings } from '@/services/device';

const PERMISSIONS = {
  camera: {
    icon: 'camera-outline',
    title: 'Camera access is off',
    reason: 'Zagaye needs the camera to take a photo.',
  },
  photos: {
    icon: 'images-outline',
    title: 'Photo access is off',
    reason: 'Zagaye needs access to send a photo that you choose.',
  },
  microphone: {
    icon: 'mic-off-outline',
    title: 'Microphone access is off',
    reason: 'Zagaye needs the microphone to record a voice note.',
  },
  contacts: {
    icon: 'people-outline',
    title: 'Contacts access is off',
    reason: 'With access, Zagaye can show which of your contacts use it.',
  },
} as const;

interface PermissionNoticeProps {
  /** What was refused. */
  permission: keyof typeof PERMISSIONS;
}

/** Says why a refused permission is needed, and where to allow it. */
export function PermissionNotice({ permission }: PermissionNoticeProps) {
  const { icon, title, reason } = PERMISSIONS[permission];
  const where = openSettings
    ? 'in Settings'
    : 'in your browser’s site settings, beside the address bar';
  return (
    <Banner
      tone="due"
      icon={icon}
      title={title}
      message={`${reason} Allow it ${where}.`}
      action={openSettings ? { label: 'Open settings', onPress: openSettings } : undefined}
    />
  );
}

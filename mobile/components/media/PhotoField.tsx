interface PhotoFieldProps {
  label: string;
  urls: string[];
  onChange: (urls: string[]) => void;
  max: number;
  onBusyChange?: (busy: boolean) => void;
}

export function PhotoField(_props: PhotoFieldProps) {
  return null;
}

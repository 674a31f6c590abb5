interface PhotoProps {
  url: string | null;
  size: 'sm' | 'md' | 'lg' | number;
  label?: string;
}

export function Photo(_props: PhotoProps) {
  return null;
}

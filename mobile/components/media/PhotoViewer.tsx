interface PhotoViewerProps {
  url: string | null;
  onClose: () => void;
}

export function PhotoViewer(_props: PhotoViewerProps) {
  return null;
}

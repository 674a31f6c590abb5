interface ReportSheetProps {
  subject: { kind: 'user' | 'message' | 'shop'; id: string } | null;
  onClose: () => void;
}

export function ReportSheet(_props: ReportSheetProps) {
  return null;
}

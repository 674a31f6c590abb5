interface RefusalNoticeProps {
  error: unknown;
}

export function RefusalNotice(_props: RefusalNoticeProps) {
  return null;
}

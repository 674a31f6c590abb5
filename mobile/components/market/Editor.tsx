import type { PropsWithChildren } from 'react';
import { OfflineNotice } from '@/components/shell';
import { Banner, Button, Header, Screen, Text } from '@/components/ui';
import type { useEditor } from '@/hooks/market';

interface EditorProps extends PropsWithChildren {
  title: string;
  submitLabel: string;
  /** What `useEditor` returned. */
  editor: Pick<ReturnType<typeof useEditor>, 'problem' | 'button' | 'uploading'>;
}

/** A form as a screen. Its button waits for uploads, so that nothing is saved without its photos. */
export function Editor({ title, submitLabel, editor, children }: EditorProps) {
  const footer = (
    <>
      {editor.problem ? <Banner tone="late" message={editor.problem} /> : null}
      {editor.uploading && (
        <Text variant="footnote" tone="secondary" align="center">
          To save, each photo must finish uploading or be removed.
        </Text>
      )}
      <Button {...editor.button(submitLabel)} disabled={editor.uploading} />
    </>
  );
  return (
    <Screen
      scroll
      header={
        <>
          <Header title={title} />
          <OfflineNotice />
        </>
      }
      footer={footer}
    >
      {children}
    </Screen>
  );
}

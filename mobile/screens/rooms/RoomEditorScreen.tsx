import { useController, useWatch } from 'react-hook-form';
import { Editor } from '@/components/market';
import { PhotoField } from '@/components/media';
import { Banner, FormAmountField, FormChoiceGroup, FormTextField } from '@/components/ui';
import { useMe } from '@/hooks';
import { useEditor } from '@/hooks/market';
import type { ScreenProps } from '@/navigation/types';
import { useCreateRoomMutation, useUpdateRoomMutation } from '@/store/rooms';
import { CATEGORY_OPTIONS } from '@/utils/rooms';
import { feeHint, RoomForm, roomFormValues } from './room-form';

export function RoomEditorScreen({ route, navigation }: ScreenProps<'RoomEditor'>) {
  const { room } = route.params;
  const me = useMe();
  const [createRoom] = useCreateRoomMutation();
  const [updateRoom] = useUpdateRoomMutation();
  const editor = useEditor({
    schema: RoomForm,
    values: roomFormValues(room),
    save: (details, clientId) =>
      room
        ? updateRoom({ ...details, id: room.id }).unwrap()
        : createRoom({ ...details, clientId }).unwrap(),
    onSaved: ({ id }) => (room ? navigation.goBack() : navigation.replace('Room', { roomId: id })),
  });
  const { control } = editor;
  const photo = useController({ control, name: 'photoUrl' }).field;
  const typedFee = useWatch({ control, name: 'feeKobo' });

  return (
    <Editor
      title={room ? 'Edit room' : 'New room'}
      editor={editor}
      submitLabel={room ? 'Save' : 'Create room'}
    >
      <PhotoField
        label="Photo"
        max={1}
        urls={photo.value ? [photo.value] : []}
        onChange={([url]) => photo.onChange(url ?? null)}
        onBusyChange={editor.setUploading}
      />
      <FormTextField control={control} name="name" label="Room name" autoCapitalize="words" />
      <FormChoiceGroup
        control={control}
        name="category"
        label="Category"
        options={CATEGORY_OPTIONS}
      />
      <FormTextField control={control} name="description" label="Description" multiline />
      {me.tier > 0 ? (
        <FormAmountField
          control={control}
          name="feeKobo"
          label="Joining fee"
          placeholder="0"
          hint={feeHint(typedFee)}
        />
      ) : (
        <Banner
          message="Your room is free to join. To charge a fee, you need a verified account."
          action={{
            label: 'Verify my account',
            onPress: () => navigation.navigate('Verification'),
          }}
        />
      )}
    </Editor>
  );
}

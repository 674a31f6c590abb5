import { ITEM_RULES } from '@zagaye/contract';
import { useController, useWatch } from 'react-hook-form';
import { Editor } from '@/components/market';
import { PhotoField } from '@/components/media';
import { Banner, FormAmountField, FormTextField } from '@/components/ui';
import { useEditor } from '@/hooks/market';
import type { ScreenProps } from '@/navigation/types';
import { useCreateItemMutation, useUpdateItemMutation } from '@/store/market';
import { changesTo, ItemForm, itemFormValues, priceNotes } from './item-form';

export function ItemEditorScreen({ route, navigation }: ScreenProps<'ItemEditor'>) {
  const { item } = route.params;
  const [createItem] = useCreateItemMutation();
  const [updateItem] = useUpdateItemMutation();
  const editor = useEditor({
    schema: ItemForm,
    values: itemFormValues(item),
    save: (details, clientId) =>
      item
        ? updateItem({ id: item.id, ...changesTo(item, details) }).unwrap()
        : createItem({ ...details, clientId }).unwrap(),
    onSaved: () => navigation.goBack(),
  });
  const { control } = editor;
  const photos = useController({ control, name: 'photos' }).field;
  const { takings, warning } = priceNotes(useWatch({ control, name: 'priceKobo' }));

  return (
    <Editor
      title={item ? 'Edit item' : 'New item'}
      editor={editor}
      submitLabel={item ? 'Save' : 'Add to my shop'}
    >
      <PhotoField
        label="Photos"
        max={ITEM_RULES.photos}
        urls={photos.value}
        onChange={photos.onChange}
        onBusyChange={editor.setUploading}
      />
      <FormTextField control={control} name="title" label="Title" />
      <FormAmountField control={control} name="priceKobo" label="Price" hint={takings} />
      {warning ? <Banner tone="due" icon="warning-outline" message={warning} /> : null}
      <FormTextField
        control={control}
        name="stock"
        label="Stock"
        hint="How many you have. It goes down as buyers pay."
        inputMode="numeric"
        selectTextOnFocus
      />
      <FormTextField control={control} name="description" label="Description" multiline />
    </Editor>
  );
}

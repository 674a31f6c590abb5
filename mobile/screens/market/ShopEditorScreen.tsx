import { ShopDetails } from '@zagaye/contract';
import { Editor } from '@/components/market';
import { FormTextField } from '@/components/ui';
import { useEditor } from '@/hooks/market';
import type { ScreenProps } from '@/navigation/types';
import { useSaveShopMutation } from '@/store/market';

export function ShopEditorScreen({ route, navigation }: ScreenProps<'ShopEditor'>) {
  const { shop } = route.params;
  const [saveShop] = useSaveShopMutation();
  const editor = useEditor({
    schema: ShopDetails,
    values: { name: shop?.name ?? '', description: shop?.description ?? '' },
    save: (details) => saveShop(details).unwrap(),
    onSaved: () => navigation.goBack(),
  });
  return (
    <Editor
      title={shop ? 'Edit shop' : 'Open a shop'}
      editor={editor}
      submitLabel={shop ? 'Save' : 'Open my shop'}
    >
      <FormTextField
        control={editor.control}
        name="name"
        label="Shop name"
        autoCapitalize="words"
      />
      <FormTextField
        control={editor.control}
        name="description"
        label="Description"
        hint="What you sell, where buyers can find you, and when."
        multiline
      />
    </Editor>
  );
}

import { useState } from 'react';
import { ActionGroup, ActionRow, Sheet } from '@/components/shared';
import { EmptyState, Field, ListRow, QueryState, SearchField, Stack } from '@/components/ui';
import { useListBanksQuery } from '@/store/wallet';

interface BankFieldProps {
  /** The chosen bank's code, or empty. */
  value: string;
  onChange: (code: string) => void;
  error?: string;
}

export function BankField({ value, onChange, error }: BankFieldProps) {
  const banks = useListBanksQuery();
  const [choosing, setChoosing] = useState(false);
  const [search, setSearch] = useState('');
  const chosen = banks.data?.items.find(({ code }) => code === value);

  return (
    <Field label="Bank" error={error}>
      <ActionGroup>
        <ActionRow
          chevron
          icon="business-outline"
          label={chosen?.name ?? 'Choose a bank'}
          onPress={() => setChoosing(true)}
        />
      </ActionGroup>
      <Sheet visible={choosing} title="Choose a bank" onClose={() => setChoosing(false)}>
        <SearchField label="Search banks" value={search} onChangeText={setSearch} />
        <QueryState query={banks}>
          {({ items }) => {
            const matches = items.filter(({ name }) =>
              name.toLowerCase().includes(search.trim().toLowerCase()),
            );
            if (matches.length === 0)
              return (
                <EmptyState
                  icon="search-outline"
                  title="No bank by that name"
                  message="Try fewer letters."
                />
              );
            return (
              <Stack>
                {matches.map(({ code, name }) => (
                  <ListRow
                    key={code}
                    title={name}
                    onPress={() => {
                      onChange(code);
                      setChoosing(false);
                    }}
                  />
                ))}
              </Stack>
            );
          }}
        </QueryState>
      </Sheet>
    </Field>
  );
}

import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 300;

/** A SearchField's props, and what to ask the server for once the typing pauses. */
export function useSearch() {
  const [value, onChangeText] = useState('');
  const [search, setSearch] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setSearch(value.trim() || undefined), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return { search, field: { value, onChangeText } };
}

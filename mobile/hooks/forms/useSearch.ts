import { useState } from 'react';
import { useDebounced } from '../useDebounced';

/** A SearchField's props, and what to ask the server for once the typing pauses. */
export function useSearch() {
  const [value, onChangeText] = useState('');
  return { search: useDebounced(value.trim()) || undefined, field: { value, onChangeText } };
}

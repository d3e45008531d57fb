import { TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { MAX_SEARCH_LENGTH } from '@portal/contract/search-text';
import { Search } from 'lucide-react';
import { useState, type ReactNode } from 'react';

const DEBOUNCE_MS = 300;

interface SearchInputProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  width?: number;
  autoFocus?: boolean;
}

export function SearchInput({
  label,
  value,
  onChange,
  width = 260,
  autoFocus,
}: SearchInputProps): ReactNode {
  // `value` lags behind the keyboard, so it is shown only while nothing is being typed.
  const [typedText, setTypedText] = useState<string | null>(null);
  const reportChange = useDebouncedCallback(onChange, DEBOUNCE_MS);

  return (
    <TextInput
      type="search"
      aria-label={label}
      placeholder={label}
      autoComplete="off"
      autoFocus={autoFocus}
      maxLength={MAX_SEARCH_LENGTH}
      w={width}
      leftSection={<Search size={16} />}
      value={typedText ?? value}
      onChange={({ target }) => {
        setTypedText(target.value);
        reportChange(target.value.trim());
      }}
      onBlur={() => {
        reportChange.flush();
        setTypedText(null);
      }}
    />
  );
}

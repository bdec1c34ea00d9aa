import {useEffect, useState} from 'react';

const DELAY_MILLISECONDS = 250;

export function useDebouncedValue<Value>(value: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    if (value === debouncedValue) {
      return;
    }
    const timer = setTimeout(() => setDebouncedValue(value), DELAY_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [value, debouncedValue]);
  return debouncedValue;
}

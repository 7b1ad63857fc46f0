import {useState} from 'react';

import {LIMITS} from '@/domain/limits';
import {usePalette} from '@/hooks/common/useTheme';
import type {DateTimeInputProps} from '@/services/services';

function partsOf(wall: number) {
  const iso = new Date(wall).toISOString();
  return {date: iso.slice(0, 10), time: iso.slice(11, 16)};
}

export default function DateTimeInput({
  label,
  mode,
  value,
  min,
  max,
  onChange,
}: DateTimeInputProps) {
  const palette = usePalette();
  // Half-typed text is no date yet, and must not be put back under the caret.
  const [typed, setTyped] = useState<string>();
  const show = (wall?: number) =>
    wall === undefined ? undefined : partsOf(wall)[mode];

  function change(text: string) {
    const parts = {...partsOf(value), [mode]: text};
    const wall = Date.parse(`${parts.date}T${parts.time}Z`);
    const isDate = wall >= LIMITS.earliest && wall <= LIMITS.latest;
    setTyped(isDate ? undefined : text);
    if (isDate) onChange(wall);
  }

  return (
    <input
      type={mode}
      aria-label={label}
      value={typed ?? show(value)}
      min={show(min)}
      max={show(max)}
      onChange={event => change(event.target.value)}
      onBlur={() => setTyped(undefined)}
      style={{
        minHeight: 44,
        padding: '0 12px',
        borderRadius: 12,
        font: '15px -apple-system, Roboto, system-ui',
        color: palette.ink,
        background: palette.field,
      }}
    />
  );
}

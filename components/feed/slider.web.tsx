import { useColorScheme } from 'react-native';

import { TOUCH_SIZE } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { SLIDER_STEP, type SliderProps } from './slider-props';

/** The browser's own control, because the library's web version cannot be worked by keyboard. */
export function Slider({ label, value, valueText, disabled, onChange }: SliderProps) {
  const colors = useColors();
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      min={0}
      max={100}
      step={SLIDER_STEP}
      value={value}
      disabled={disabled}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      style={{ width: '100%', height: TOUCH_SIZE, margin: 0, accentColor: colors.accent, colorScheme }}
    />
  );
}

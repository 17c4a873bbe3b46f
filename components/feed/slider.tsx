import NativeSlider from '@react-native-community/slider';

import { TOUCH_SIZE } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { SLIDER_STEP, type SliderProps } from './slider-props';

export function Slider({ label, value, valueText, disabled, onChange }: SliderProps) {
  const colors = useColors();
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ min: 0, max: 100, now: value, text: valueText }}
      minimumValue={0}
      maximumValue={100}
      step={SLIDER_STEP}
      value={value}
      disabled={disabled}
      tapToSeek
      onValueChange={(position) => onChange(Math.round(position))}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.tint}
      style={{ height: TOUCH_SIZE }}
    />
  );
}

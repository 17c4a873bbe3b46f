export const SLIDER_STEP = 5;

/** A slider from 0 to 100. */
export interface SliderProps {
  label: string;
  value: number;
  /** What a screen reader says in place of the bare number. */
  valueText: string;
  disabled: boolean;
  onChange: (value: number) => void;
}

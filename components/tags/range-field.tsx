import { TextField, type TextFieldProps } from '@/components/ui/text-field';
import { formatRanges, sizeOf, type ParsedRanges } from '@/model/tags/episode-range.util';
import { MAX_RANGES_LENGTH } from '@/model/tags/tag-curation.model';
import { countOf } from '@/model/titles/title-label.util';

const SHOWN_RANGES = 12;

interface RangeFieldProps extends Omit<TextFieldProps, 'label'> {
  value: string;
  parsed: ParsedRanges;
}

function describe({ ranges }: ParsedRanges): string {
  if (!ranges) return 'Type or paste numbers and ranges.';
  const count = ranges.reduce((sum, range) => sum + sizeOf(range), 0);
  const more = ranges.length > SHOWN_RANGES ? '…' : '';
  return `${countOf(count, 'episode')}: ${formatRanges(ranges.slice(0, SHOWN_RANGES))}${more}`;
}

/** Takes episodes as filler lists write them, and says how it read them. */
export function RangeField({ parsed, ...field }: RangeFieldProps) {
  return (
    <TextField
      label="Episodes"
      placeholder="26, 97, 101-106"
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      maxLength={MAX_RANGES_LENGTH}
      hint={describe(parsed)}
      error={field.value.trim() ? parsed.error : null}
      {...field}
    />
  );
}

import { useState } from 'react';

import { RegionRow } from '@/components/profile/region-row';
import { Button } from '@/components/ui/button';
import { confirm } from '@/components/ui/confirm';
import { Group } from '@/components/ui/group';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useDeleteConvention, useSaveConvention } from '@/hooks/use-conventions';
import { mayDiscard } from '@/hooks/use-discard-guard';
import { useProfile } from '@/hooks/use-profile';
import {
  conventionDraftSchema,
  type Convention,
  type ConventionDraft,
} from '@/model/conventions/convention.model';

const DAY_INPUT = {
  placeholder: 'YYYY-MM-DD',
  keyboardType: 'numbers-and-punctuation',
  maxLength: 10,
} as const;

interface ConventionSheetProps {
  /** Left out, the sheet adds one. */
  convention?: Convention;
  onClose: () => void;
}

export function ConventionSheet({ convention, onClose }: ConventionSheetProps) {
  const region = useProfile().data?.region ?? 'JP';
  const [opened] = useState<ConventionDraft>(
    convention ?? { name: '', city: '', country: region, startDate: '', endDate: '' },
  );
  const [draft, setDraft] = useState(opened);
  const [hasTried, setHasTried] = useState(false);
  const save = useSaveConvention(convention);
  const remove = useDeleteConvention();
  const parsed = conventionDraftSchema.safeParse(draft);
  const failure = save.error ?? remove.error;

  const field = (key: keyof ConventionDraft, label: string) => {
    const issue = hasTried ? parsed.error?.issues.find(({ path }) => path[0] === key) : undefined;
    const onChangeText = (text: string) => setDraft((current) => ({ ...current, [key]: text }));
    return { label, value: draft[key], error: issue && `${label} ${issue.message}.`, onChangeText };
  };

  function submit() {
    setHasTried(true);
    if (parsed.success) save.mutate(parsed.data, { onSuccess: onClose });
  }

  async function close() {
    if (await mayDiscard(draft !== opened)) onClose();
  }

  async function askToDelete({ id, name }: Convention) {
    const question = {
      title: `Delete ${name}?`,
      message: 'It leaves the list for every viewer.',
      action: 'Delete',
    };
    if (await confirm(question)) remove.mutate(id, { onSuccess: onClose });
  }

  const footer = (
    <>
      {failure && <Notice tone="danger" message={failure.message} />}
      <Button variant="filled" label="Save" busy={save.isPending} onPress={submit} />
    </>
  );
  return (
    <Sheet title={convention ? 'Edit convention' : 'New convention'} onClose={close} footer={footer}>
      <TextField {...field('name', 'Name')} maxLength={120} />
      <TextField {...field('city', 'City')} maxLength={80} />
      <Group rows>
        <RegionRow
          label="Country"
          value={draft.country}
          onChange={(country) => setDraft({ ...draft, country })}
        />
      </Group>
      <TextField {...field('startDate', 'First day')} {...DAY_INPUT} />
      <TextField {...field('endDate', 'Last day')} {...DAY_INPUT} />
      {convention && (
        <Button
          variant="danger"
          label="Delete convention"
          busy={remove.isPending}
          onPress={() => askToDelete(convention)}
        />
      )}
    </Sheet>
  );
}

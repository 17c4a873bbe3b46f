import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { confirm } from '@/components/ui/confirm';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { mayDiscard } from '@/hooks/use-discard-guard';
import { useSaveService } from '@/hooks/use-watch';
import { parseRegions, serviceIdOf } from '@/model/watch/services.util';
import { serviceEditSchema, type ServiceList } from '@/model/watch/watch.model';

import { RegionsField } from './regions-field';
import { SaveBar } from './save-bar';

export type ListedService = ServiceList['services'][number];

const COVERAGES = [
  { value: 'only', label: 'Only in' },
  { value: 'except', label: 'Everywhere except' },
] as const;

interface ServiceSheetProps {
  /** A new one has no id yet. */
  service: ListedService;
  others: ListedService[];
  onClose: () => void;
}

export function ServiceSheet({ service, others, onClose }: ServiceSheetProps) {
  const [start] = useState({ ...service, regions: service.regions.join(', ') });
  const [form, setForm] = useState(start);
  const [wasRefused, setWasRefused] = useState(false);
  const id = service.id || serviceIdOf(form.name);
  const save = useSaveService(id);

  const edit = serviceEditSchema.safeParse({ ...form, regions: parseRegions(form.regions) });
  const isWrong = (field: string) => !!edit.error?.issues.some(({ path }) => path[0] === field);
  const isTaken = !service.id && save.isIdle && others.some((other) => other.id === id);
  const nameProblem = isTaken
    ? 'This service is listed already.'
    : (!id || isWrong('name')) && 'Give the service a name.';

  function submit() {
    setWasRefused(true);
    if (edit.data && !nameProblem)
      save.mutate({ ...edit.data, was: service.id ? service : null }, { onSuccess: onClose });
  }

  async function reset() {
    const message =
      'A built-in service returns to its defaults. Any other loses its regions, so Watch stops offering it.';
    if (await confirm({ title: `Reset ${service.name}?`, message, action: 'Reset' }))
      save.mutate(null, { onSuccess: onClose });
  }

  return (
    <Sheet
      title={service.name || 'New service'}
      onClose={async () => (await mayDiscard(form !== start)) && onClose()}
      footer={<SaveBar problem={save.error?.message} busy={save.isPending} onSave={submit} />}
    >
      <TextField
        label="Name"
        maxLength={60}
        value={form.name}
        error={(wasRefused && nameProblem) || null}
        onChangeText={(name) => setForm({ ...form, name })}
      />
      <SegmentedControl
        role="radio"
        label="Where it works"
        options={COVERAGES}
        value={form.coverage}
        onChange={(coverage) => setForm({ ...form, coverage })}
      />
      <RegionsField
        multiline
        numberOfLines={3}
        placeholder="US, GB, JP"
        value={form.regions}
        isWrong={wasRefused && isWrong('regions')}
        onChangeText={(regions) => setForm({ ...form, regions })}
      />
      {service.edited && <Button label="Reset" variant="danger" onPress={reset} />}
    </Sheet>
  );
}

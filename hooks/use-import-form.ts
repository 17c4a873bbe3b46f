import { useState } from 'react';

import { describeIssues } from '@/model/api/api.model';
import { isUnderWay } from '@/utils/import/import-label.util';
import { usernameSchema, type ListService } from '@/model/import/import.model';
import { messageOf } from '@/utils/api.util';

import { useImportOverview, useImportUsername } from './use-import';

export interface ImportForm {
  /** Undefined until the server has said which it offers. */
  services: ListService[] | undefined;
  service: ListService;
  setService: (service: ListService) => void;
  username: string;
  setUsername: (username: string) => void;
  error: string | null;
  busy: boolean;
  /** Starts the import, if a username is typed. False if that failed; `error` then says why. */
  submit: () => Promise<boolean>;
}

/** The state of an `ImportField`, held by the screen that submits it. */
export function useImportForm({ awaitsAnswer = false } = {}): ImportForm {
  const { data: overview } = useImportOverview();
  const start = useImportUsername(awaitsAnswer);
  const [chosen, setService] = useState<ListService>();
  const [username, setUsername] = useState('');
  const [error, setError] = useState<string | null>(null);
  const service = chosen ?? overview?.services[0] ?? 'mal';

  async function submit(): Promise<boolean> {
    if (!username.trim()) return true;
    const parsed = usernameSchema.safeParse(username);
    // Onboarding submits again if its own save failed.
    const job = overview?.job;
    if (
      (isUnderWay(job) || (awaitsAnswer && job?.state === 'done')) &&
      parsed.success &&
      job?.username === parsed.data
    )
      return true;
    const failure = parsed.success
      ? await start.mutateAsync({ service, username: parsed.data }).then(() => null, messageOf)
      : describeIssues(parsed.error);
    setError(failure);
    return !failure;
  }

  return {
    services: overview?.services,
    service,
    setService,
    username,
    setUsername(typed) {
      setUsername(typed);
      setError(null);
    },
    error,
    busy: start.isPending,
    submit,
  };
}

import { useState } from 'react';

import { Chat } from '@/components/assistant/chat';
import { SubjectPicker } from '@/components/assistant/subject-picker';
import { useList } from '@/hooks/use-list';

export default function AssistantTab() {
  const [pickedId, pick] = useState<string>();
  const watching = (useList().data ?? [])
    .filter(({ status }) => status === 'watching')
    // A rating alone makes a title Watching, though none of it is logged.
    .sort(
      (a, b) => Number(b.progress > 0) - Number(a.progress > 0) || b.updatedAt.localeCompare(a.updatedAt),
    );
  const subject = watching.find(({ titleId }) => titleId === pickedId) ?? watching[0];
  return (
    <Chat
      titleId={subject?.titleId}
      subject={subject && <SubjectPicker subject={subject} watching={watching} onPick={pick} />}
    />
  );
}

import { useState } from 'react';

import { Chat } from '@/components/assistant/chat';
import { SubjectPicker } from '@/components/assistant/subject-picker';
import { useList } from '@/hooks/use-list';

export default function AssistantTab() {
  const [pickedId, pick] = useState<string>();
  const watching = (useList().data ?? [])
    .filter(({ status }) => status === 'watching')
    .sort((a, b) => b.updatedAt.localeCompare(a.updatedAt));
  const subject = watching.find(({ titleId }) => titleId === pickedId) ?? watching[0];
  return (
    <Chat
      titleId={subject?.titleId}
      subject={subject && <SubjectPicker subject={subject} watching={watching} onPick={pick} />}
    />
  );
}

import { useState } from 'react';

import { Chat } from '@/components/assistant/chat';
import { SubjectPicker } from '@/components/assistant/subject-picker';
import { useList } from '@/hooks/use-list';
import { underWay } from '@/model/list/current-watch.util';

export default function AssistantTab() {
  const [pickedId, pick] = useState<string>();
  const watching = underWay(useList().data ?? []);
  const subject = watching.find(({ titleId }) => titleId === pickedId) ?? watching[0];
  return (
    <Chat
      titleId={subject?.titleId}
      subject={subject && <SubjectPicker subject={subject} watching={watching} onPick={pick} />}
    />
  );
}

import { Redirect, useLocalSearchParams } from 'expo-router';

import { Chat } from '@/components/assistant/chat';
import { SubjectBar } from '@/components/assistant/subject-bar';
import { useTitle } from '@/hooks/use-title';

function TitleChat({ titleId }: { titleId: string }) {
  const { data: title } = useTitle(titleId);
  return <Chat narrowed titleId={titleId} subject={title && <SubjectBar title={title} />} />;
}

export default function ChatScreen() {
  const { titleId } = useLocalSearchParams<{ titleId?: string }>();
  return titleId ? <TitleChat titleId={titleId} /> : <Redirect href="/assistant" />;
}

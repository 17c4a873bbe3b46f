import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { QueryView } from '@/components/ui/query-view';
import { useLinkPreview } from '@/hooks/use-links';
import { ApiError } from '@/utils/api.util';
import { useSession } from '@/utils/session.util';

import { SignedInOffer, SignedOutOffer } from './link-offer';

interface OpenedLinkProps {
  code: string;
  onOtherLink: () => void;
}

function Preview({ code, onOtherLink, isSignedIn }: OpenedLinkProps & { isSignedIn: boolean }) {
  const preview = useLinkPreview(code);
  const Offer = isSignedIn ? SignedInOffer : SignedOutOffer;
  const { error } = preview;
  if (error instanceof ApiError && [400, 410].includes(error.status ?? 0)) {
    return (
      <EmptyState
        icon="link-off"
        title="This link doesn't work"
        message={error.status === 410 ? error.message : 'Part of it is missing. Copy all of it.'}
        action={{ label: 'Use another link', onPress: onOtherLink }}
      />
    );
  }
  return <QueryView query={preview}>{(link) => <Offer code={code} link={link} />}</QueryView>;
}

export function OpenedLink(props: OpenedLinkProps) {
  const isSignedIn = useSession(({ session }) => session !== null);
  const [wasSignedIn] = useState(isSignedIn);
  const hasJoined = isSignedIn && !wasSignedIn;
  useEffect(() => {
    if (hasJoined) router.dismissTo('/');
  }, [hasJoined]);
  return hasJoined ? null : <Preview {...props} isSignedIn={isSignedIn} />;
}

import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useSignIn } from '@/hooks/use-account';
import { useBecomeOwner } from '@/hooks/use-links';
import { useProfile } from '@/hooks/use-profile';
import type { LinkPreview } from '@/model/auth/link.model';
import { newId } from '@/utils/id.util';

import { NameForm } from './name-form';
import { PrivacyLink } from './privacy-link';

interface OfferProps {
  code: string;
  link: LinkPreview;
}

const NEW_ACCOUNTS = {
  invitation: { title: "You're invited", message: 'Pick a name, and your account is ready.', action: 'Join' },
  owner: {
    title: 'This server has no owner',
    message:
      'The owner sets up the catalogue and invites friends. If you have an account here, sign in first and then open this link again.',
    action: 'Become the owner',
  },
};

/** Nothing is used up before a tap, so a link's preview in a chat does no harm. */
export function SignedOutOffer({ code, link: { kind, name } }: OfferProps) {
  const signIn = useSignIn();
  const [opener] = useState(newId);
  const join = (displayName?: string) => signIn.mutate({ provider: 'link', code, opener, displayName });
  if (kind === 'device') {
    return (
      <>
        <EmptyState
          icon="devices"
          title={`Sign in as ${name}`}
          message="Go on only if this account is yours."
        />
        {signIn.error && <Notice tone="danger" message={signIn.error.message} />}
        <Button label="Sign in" variant="filled" busy={signIn.isPending} onPress={() => join()} />
      </>
    );
  }
  const { title, message, action } = NEW_ACCOUNTS[kind];
  return (
    <>
      <Text variant="title">{title}</Text>
      <Text color="quiet">{message}</Text>
      <NameForm
        hint="Friends see it. You can change it later."
        action={action}
        signIn={signIn}
        onSubmit={join}
      />
      <PrivacyLink />
    </>
  );
}

export function SignedInOffer({ code, link: { kind } }: OfferProps) {
  const name = useProfile().data?.displayName ?? 'this account';
  const claim = useBecomeOwner();
  if (kind !== 'owner') {
    return (
      <EmptyState
        icon="person"
        title={`You're signed in as ${name}`}
        message="The link is still unused. Open it on another device, or sign out here first."
        action={{ label: 'Go to Discover', onPress: () => router.dismissTo('/') }}
      />
    );
  }
  return (
    <>
      <EmptyState
        icon="dns"
        title={NEW_ACCOUNTS.owner.title}
        message={`This link makes ${name} its owner.`}
      />
      {claim.error && <Notice tone="danger" message={claim.error.message} />}
      <Button
        label={NEW_ACCOUNTS.owner.action}
        variant="filled"
        busy={claim.isPending}
        onPress={() => claim.mutate(code, { onSuccess: () => router.replace('/server') })}
      />
    </>
  );
}

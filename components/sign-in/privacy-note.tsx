import { Group } from '@/components/ui/group';
import { Text } from '@/components/ui/text';
import { DUMPS_KEPT } from '@/model/hosting/hosting.model';

const NOTE = {
  'What the server stores': [
    'Your name, region, time zone and settings. Your library, ratings, votes, reminders, mood checks, imports and messages to the assistant.',
    'For each of your devices, its name and when it was last used. Your network address is kept for up to an hour when you sign in, to limit guessing.',
    'With Apple or Google, their id for you, and a token that is kept only to be revoked when you leave. No email address and no password.',
  ],
  'Who sees it': [
    'Whoever runs this server can read all of it, and can make a link that opens your account. Curators see your name and tag votes.',
    'Others see only what you share, such as a taste card. Your ratings also go, without your name, into their recommendations.',
  ],
  'What leaves the server': [
    'An import sends the username that you type to that list service. If the server has a chat model, it is sent your questions. Posters load from the catalogue’s image hosts, which see your network address.',
    'There is no analytics and no ad network.',
  ],
  'Deleting it': [
    `Delete account, in Profile, erases your records at once, and your ratings leave the recommendations within a day. Your records stay in the server’s last ${DUMPS_KEPT} daily dumps until newer ones replace them.`,
  ],
};

export function PrivacyNote() {
  return Object.entries(NOTE).map(([title, paragraphs]) => (
    <Group key={title} title={title}>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph}>{paragraph}</Text>
      ))}
    </Group>
  ));
}

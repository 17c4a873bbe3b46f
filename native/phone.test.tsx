import { describe, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as fileSystem from 'expo-file-system/legacy';
import { router } from 'expo-router';
import { AccessibilityInfo, Modal, Platform } from 'react-native';

import { fromServer, openApp, settled, tap, tour } from './testing/phone';

const sheets = () => screen.container.queryAll(({ type }) => type === 'Modal');

describe(Platform.OS, () => {
  test.each<[string, string]>(Object.entries(tour.addresses))(
    '%s renders with its data',
    async (route, address) => {
      await openApp(address, route === 'sign-in' ? null : tour.session);
      expect(screen.getAllByRole('heading').length).toBeGreaterThan(0);
      expect(screen.queryByText(/Something went wrong|That didn't load|Can't reach the server/)).toBeNull();
    },
  );

  test('a log goes through the queue to the server, and into the copy on the phone', async () => {
    const progress = async () =>
      (await fromServer('/list')).entries.find(({ titleId }) => titleId === 'mal-20').progress;
    const next = (await progress()) + 1;
    await openApp('/library');
    // The first is on Discover, whose tab is mounted behind.
    await tap((await screen.findAllByLabelText(`Log episode ${next} of Naruto`)).at(-1));
    await waitFor(async () => expect(await progress()).toBe(next));
    await waitFor(() =>
      expect([...(fileSystem as any).files.values()].join()).toContain(`"progress":${next}`),
    );
  });

  test('Back from a screen that a link opened stays in the app', async () => {
    await openApp('/title/mal-20');
    expect(router.canGoBack()).toBe(true);
  });

  test('a link opened while signed out waits for the sign-in, and an error is spoken', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
    await openApp('/title/mal-1', null);
    await tap(await screen.findByRole('button', { name: 'Sign in' }));
    await waitFor(() => expect(announce).toHaveBeenCalledWith('Enter a name.'));
    await fireEvent.changeText(screen.getByLabelText('Your name'), `new on ${Platform.OS}`);
    await tap(screen.getByRole('button', { name: 'Sign in' }));
    await tap(await screen.findByRole('button', { name: 'Skip' }));
    await screen.findByRole('heading', { name: 'Cowboy Bebop' });
  });

  test("a step's sheet follows the picker, on iOS only once that has been dismissed", async () => {
    await openApp(tour.addresses['curator/path/[id]']);
    await tap(screen.getAllByRole('button', { name: /Add a step/ })[0]);
    await settled();
    const modal = jest.spyOn(Modal.prototype, 'render');
    await tap(screen.getAllByText('Attack on Titan').at(-1));
    if (Platform.OS === 'ios') {
      expect(sheets()).toHaveLength(0);
      await act(modal.mock.contexts.at(-1).props.onDismiss);
    }
    expect(sheets().map(({ props }) => props['aria-label'])).toEqual(['Attack on Titan']);
  });
});

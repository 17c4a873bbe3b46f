import { expect } from '@jest/globals';
import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';

import { queryClient } from '@/utils/query-client.util';
import { useSession } from '@/utils/session.util';

export const tour = JSON.parse(process.env.TOUR ?? '{}');

configure({ asyncUtilTimeout: 60_000 });

// Replies and layouts come when they come, outside any `act`.
const logError = console.error;
console.error = (...parts) => String(parts[0]).includes('not wrapped in act') || logError(...parts);

/** Starts the app by a link. The router's own helper would fake the timers, which a real server cannot follow. */
export async function openApp(address: string, session = tour.session) {
  useSession.setState({ session });
  await render(<ExpoRoot context={getMockContext('./app')} location={address} />);
  await settled();
}

let taps = 0;

/** Each tap has a time of its own, so that two are no double tap. */
export const tap = (element) =>
  fireEvent.press(element, { nativeEvent: { pageX: 0, pageY: 0, timestamp: ++taps * 1000 } });

export const settled = () =>
  waitFor(() => {
    expect(queryClient.isFetching()).toBe(0);
    expect(screen.queryAllByLabelText('Loading')).toHaveLength(0);
  });

/** Calls the server as the tour's viewer, past the app. */
export async function fromServer(path: string) {
  const headers = { authorization: `Bearer ${tour.session.token}` };
  return (await axios.get(`${process.env.EXPO_PUBLIC_API_URL}/api${path}`, { headers })).data;
}

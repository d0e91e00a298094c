import type { Candidate } from '@charmade/contract/candidates';
import type { Match } from '@charmade/contract/matches';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderApp } from './render-app';
import { FakeTransport } from '../fakes/fake-transport';

function createId(number: number): string {
  return `00000000-0000-4000-8000-000000000${number}`;
}

function createCandidate(number: number, displayName: string): Candidate {
  const url = 'https://charmade.test/photo.jpg';
  return {
    id: createId(number),
    displayName,
    age: 29,
    bio: 'Mimes toasters.',
    gender: 'woman',
    cityName: 'Bradford',
    distanceKm: 13,
    interests: ['Baking', 'Climbing'],
    photos: [1, 2].map((offset) => ({ id: createId(number + offset), url, thumbnailUrl: url })),
  };
}

function createMatch(number: number, { id, displayName }: Candidate): Match {
  const partner = { id, displayName, thumbnailUrl: null };
  return { id: createId(number), conversationId: createId(number + 1), source: 'swipe', partner };
}

const MAYA = createCandidate(100, 'Maya');
const NOOR = createCandidate(200, 'Noor');
const SPARK = { id: createId(300), age: 27, thumbnailUrl: null, sender: null };
const NOT_FOUND_REPLY = { code: 'profile_not_found', message: "This profile isn't available any more." };

function createTransport(): FakeTransport {
  return new FakeTransport()
    .setReply('GET /candidates', { items: [MAYA, NOOR], nextCursor: null })
    .setReply('GET /sparks', { items: [SPARK], nextCursor: null, totalCount: 1 });
}

async function pressControl(label: string): Promise<void> {
  const control = await screen.findByLabelText(label);
  await act(async () => fireEvent.press(control, { nativeEvent: {} }));
}

function expectTopCard(text: RegExp): Promise<void> {
  return waitFor(() => expect(screen.getByTestId('top-card')).toHaveTextContent(text));
}

describe('Swipe', () => {
  it('offers a wider distance when no one is nearby', async () => {
    const transport = createTransport()
      .setReply('GET /candidates', { items: [], nextCursor: null })
      .setReply('GET /candidates/suggestions', { suggestedKm: 150, hasPassedCandidates: true });

    renderApp('/', { transport });

    expect(await screen.findByText('Widen to 150 km')).toBeOnTheScreen();
  });

  it('puts the comma in the text that a long name truncates', async () => {
    renderApp('/', { transport: createTransport() });

    expect(await screen.findByText('Maya,')).toHaveStyle({ flexShrink: 1 });
    expect(screen.getByText('29')).toHaveStyle({ flexShrink: 0 });
  });

  it('pages through the photos of the top card', async () => {
    renderApp('/', { transport: createTransport() });

    await pressControl('Next photo');

    expect(screen.getByLabelText('Photo 2 of 2')).toBeOnTheScreen();
  });

  it('brings a card back with a message when its like fails to save', async () => {
    renderApp('/', { transport: createTransport() });
    await expectTopCard(/Maya/);

    await pressControl('Like');

    expect(await screen.findByText("Can't connect. Your like wasn't saved.")).toBeOnTheScreen();
    await expectTopCard(/Maya/);
  });

  it('undoes the last pass', async () => {
    const transport = createTransport().setReply(`PUT /likes/${MAYA.id}`, { match: null });
    renderApp('/', { transport: transport.setReply(`DELETE /passes/${MAYA.id}`, {}) });
    await expectTopCard(/Maya/);
    await pressControl('Pass');
    await expectTopCard(/Noor/);

    await pressControl('Undo last pass');

    await expectTopCard(/Maya/);
    expect(transport.sentRequests.map(({ route }) => route)).toContain(`DELETE /passes/${MAYA.id}`);
  });

  it('keeps the top card in place when a refetch puts a newcomer first', async () => {
    const transport = createTransport();
    const { queryClient } = renderApp('/', { transport });
    await expectTopCard(/Maya/);
    transport.setReply('GET /candidates', { items: [createCandidate(400, 'Ada'), MAYA], nextCursor: null });

    await act(() => queryClient.invalidateQueries({ queryKey: ['candidates'] }));

    await screen.findByText('Ada,', { includeHiddenElements: true });
    await expectTopCard(/Maya/);
  });

  it('loads the cards when Retry reaches the server', async () => {
    const transport = new FakeTransport();
    renderApp('/', { transport });
    await screen.findByText("Can't connect");
    transport.setReply('GET /candidates', { items: [MAYA], nextCursor: null });

    await pressControl('Retry');

    await expectTopCard(/Maya, 29/);
  });
});

describe('the full profile', () => {
  it('opens from a Browse tile without waiting for the server', async () => {
    renderApp('/', { transport: createTransport() });
    await pressControl('Browse');

    await pressControl('Noor, 29. 13 km · 1 in common');

    expect(await screen.findByRole('heading', { name: 'Noor, 29' })).toBeOnTheScreen();
  });

  it('says when the profile is no longer available', async () => {
    const transport = createTransport().setReply(`GET /profiles/${MAYA.id}`, NOT_FOUND_REPLY, 404);

    renderApp(`/profiles/${MAYA.id}`, { transport });

    expect(await screen.findByText("This profile isn't available any more.")).toBeOnTheScreen();
  });
});

describe('Sparks', () => {
  it('drops a passed Spark from the list and the count', async () => {
    renderApp('/', { transport: createTransport().setReply(`PUT /sparks/${SPARK.id}`, { match: null }) });
    await pressControl('Sparks, 1');

    await pressControl('Pass on Someone, 27');

    expect(await screen.findByText('No Sparks yet')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sparks')).toBeOnTheScreen();
  });
});

describe('a member who has become unavailable since the lists loaded', () => {
  function createStaleTransport(): FakeTransport {
    return createTransport()
      .setReply(`PUT /likes/${MAYA.id}`, NOT_FOUND_REPLY, 404)
      .setReply(`PUT /sparks/${SPARK.id}`, NOT_FOUND_REPLY, 404)
      .setReply(`GET /profiles/${MAYA.id}`, NOT_FOUND_REPLY, 404);
  }

  it('leaves the deck after a like', async () => {
    renderApp('/', { transport: createStaleTransport() });
    await expectTopCard(/Maya/);

    await pressControl('Like');

    await screen.findByText(NOT_FOUND_REPLY.message);
    await expectTopCard(/Noor/);
  });

  it('cannot be brought back by undoing a pass', async () => {
    renderApp('/', { transport: createStaleTransport() });
    await expectTopCard(/Maya/);

    await pressControl('Pass');

    await screen.findByText(NOT_FOUND_REPLY.message);
    expect(screen.getByLabelText('Undo last pass')).toBeDisabled();
  });

  it('leaves the deck once their profile has been opened', async () => {
    renderApp('/', { transport: createStaleTransport() });
    await pressControl("Open Maya's profile");

    await pressControl('Go back');

    await expectTopCard(/Noor/);
  });

  it('leaves Sparks after a like', async () => {
    renderApp('/', { transport: createStaleTransport() });
    await pressControl('Sparks, 1');

    await pressControl('Like Someone, 27');

    await screen.findByText(NOT_FOUND_REPLY.message);
    expect(screen.getByText('No Sparks yet')).toBeOnTheScreen();
  });

  it('leaves Sparks once their profile has been opened', async () => {
    const items = [{ ...SPARK, sender: { id: MAYA.id, displayName: 'Maya' } }];
    const transport = createStaleTransport().setReply('GET /sparks', { items, nextCursor: null, totalCount: 1 });
    renderApp('/', { transport });
    await pressControl('Sparks, 1');
    transport.setReply('GET /sparks', { items: [], nextCursor: null, totalCount: 0 });
    await pressControl('Maya, 27. Open profile');

    await pressControl('Go back');

    expect(await screen.findByText('No Sparks yet')).toBeOnTheScreen();
  });
});

describe('the match screen', () => {
  it('opens at the start for each unseen Match in turn', async () => {
    const items = [createMatch(500, MAYA), createMatch(600, NOOR)];
    renderApp('/', { transport: createTransport().setReply('GET /matches/unseen', { items, nextCursor: null }) });
    await screen.findByText('You and Maya like each other.');

    await pressControl('Close');

    expect(await screen.findByText('You and Noor like each other.')).toBeOnTheScreen();
  });

  it('waits until the member has left a game', async () => {
    const transport = createTransport();
    renderApp(`/games/${createId(700)}`, { transport });
    await screen.findByText("Can't connect");

    await act(async () => transport.socket.emitServerEvent('match:created', createMatch(500, MAYA)));
    await act(() => jest.runOnlyPendingTimersAsync());
    expect(screen.queryByText('You and Maya like each other.')).toBeNull();
    act(() => router.back());

    expect(await screen.findByText('You and Maya like each other.')).toBeOnTheScreen();
  });
});

import { getDefaultDirectionsUrl } from '../../../test/directionsUrls';
import { startStores } from '../../../test/startStores';
import { advanceTime } from '../../../test/time';

/** Searches for ramen, which has five matches, then says each of `commands`. */
async function sayCommands(...commands: string[]) {
  const app = await startStores();
  await app.typeRequest('ramen');
  app.services.api.interpretTranscript.mockClear();
  for (const command of commands) {
    await app.sayRequest(command);
  }
  return app;
}

test('a command needs no network request', async () => {
  const app = await sayCommands('Open, number 2.');

  expect(app.getOpenedUrls()).toEqual([getDefaultDirectionsUrl('Kumo Noodle Bar')]);
  expect(app.services.api.interpretTranscript).not.toHaveBeenCalled();
});

test.each([
  ['show map', 'showMap'],
  ['show list', 'showList'],
] as const)('"%s" navigates', async (command, method) => {
  const app = await sayCommands(command);
  expect(app.presenter[method]).toHaveBeenCalledTimes(1);
});

test('"tell me about number two" shows its details', async () => {
  const app = await sayCommands('tell me about number two');
  expect(app.presenter.showDetail).toHaveBeenCalledWith(expect.objectContaining({ rank: 2 }));
});

test('"tell me about number two" reads its details', async () => {
  const app = await sayCommands('tell me about number two');
  expect(app.getLastSpokenText()).toMatch(/^Kumo Noodle Bar, .* Want directions\?$/);
});

test('"call number one" dials its number', async () => {
  const app = await sayCommands('call number one');
  expect(app.getOpenedUrls()).toEqual(['tel:2125550142']);
});

test('a refused command is followed by the question again', async () => {
  const app = await sayCommands('call number two');
  expect(app.getLastSpokenText()).toBe('There is no phone number for Kumo Noodle Bar. Which one?');
});

test('"repeat" reads the results', async () => {
  const app = await sayCommands('repeat');
  expect(app.getLastSpokenText()).toMatch(/^Number 1: Ramen Ten, /);
});

test('"repeat" after the details reads them again', async () => {
  const app = await sayCommands('tell me about number two', 'repeat');
  expect(app.getLastSpokenText()).toMatch(/^Kumo Noodle Bar, /);
});

test('a command can name the maps app', async () => {
  const app = await sayCommands('open number two in Google Maps');
  expect(app.getOpenedUrls()).toEqual([expect.stringContaining('google.com/maps/dir')]);
});

test('an offer that was never spoken does not decide what "there" means', async () => {
  const app = await sayCommands();
  await app.typeRequest('tell me about number two');

  await app.sayRequest('take me there');

  expect(app.getOpenedUrls()).toEqual([]);
});

test('the name of a result is a new search after 15 minutes', async () => {
  const app = await sayCommands();

  await advanceTime(15 * 60 * 1000 + 1);
  await app.sayRequest('Ramen Ten');

  expect(app.getHistoryTranscripts()).toEqual(['Ramen Ten', 'ramen']);
});

test('"something else" numbers the next matches from one', async () => {
  const app = await sayCommands('something else');
  expect(app.getSession()).toMatchObject({
    results: [
      { rank: 1, place: { name: 'Broth Club' } },
      { rank: 2, place: { name: 'Green Bowl' } },
    ],
  });
});

test('"something else" says when there are no more matches', async () => {
  const app = await sayCommands('something else', 'something else');
  expect(app.presenter.showToast).toHaveBeenCalledWith('There are no more matches.');
});

test('"something else" keeps the last matches when there are no more', async () => {
  const app = await sayCommands('something else', 'something else');
  expect(app.getResultNames()).toEqual(['Broth Club', 'Green Bowl']);
});

test('a request that ends in "never mind" changes nothing', async () => {
  const app = await sayCommands('find tacos, uh, never mind');

  expect(app.getResultNames()).toContain('Ramen Ten');
  expect(app.getHistoryTranscripts()).toEqual(['ramen']);
});

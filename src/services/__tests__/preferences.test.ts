import { FakeKeyValueStore } from '../../../test/fakes/FakeKeyValueStore';
import { DEFAULT_SETTINGS, loadRecentIds, loadSettings } from '../preferences';

it.each(['', '{"theme":', 'null', '[]', '"dark"', '{"theme":5,"textSize":null}'])(
  'loads the default settings from the stored value %j',
  async (settings) => {
    expect(await loadSettings(new FakeKeyValueStore({ settings }))).toEqual(DEFAULT_SETTINGS);
  },
);

it('keeps the valid setting beside an invalid one', async () => {
  const store = new FakeKeyValueStore({ settings: '{"theme":"dark","textSize":"huge"}' });

  expect(await loadSettings(store)).toEqual({ theme: 'dark', textSize: 'medium' });
});

it('loads the default settings when the store cannot be read', async () => {
  const store = new FakeKeyValueStore({ settings: '{"theme":"dark"}' });
  store.isReadFailing = true;

  expect(await loadSettings(store)).toEqual(DEFAULT_SETTINGS);
});

it.each(['[', '{}', '[1, 2]'])('loads no recent ids from the stored value %j', async (recentIds) => {
  expect(await loadRecentIds(new FakeKeyValueStore({ recentIds }))).toEqual([]);
});

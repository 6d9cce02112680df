import { resolve } from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { replay, storiesIn } from '@/test/scenario-runner';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const SCENARIOS_DIR = process.env.SCENARIOS_DIR;
const INIT_CWD = process.env.INIT_CWD ?? '.';
const stories = storiesIn(SCENARIOS_DIR ? resolve(INIT_CWD, SCENARIOS_DIR) : resolve('test/scenarios'));

/** Another folder is replayed once, in the zone that TZ names. */
const OWN_ZONE = 'the machine';
const zones = SCENARIOS_DIR
  ? [OWN_ZONE]
  : [OWN_ZONE, 'America/Los_Angeles', 'America/Santiago', 'Asia/Kathmandu', 'Pacific/Auckland'];

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
});

describe.each(zones)('in the zone of %s', (zone) => {
  test.each(stories)('%s', async (_, story) => {
    if (zone !== OWN_ZONE) setTimeZone(zone);
    await replay(story, AsyncStorage);
  });
});

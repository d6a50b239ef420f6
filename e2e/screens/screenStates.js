import { SAMPLE_COMPANIES } from '../../dev/sample/sampleCompanies.js';
import { setUpProvider } from '../../server/test/ticketSetup.js';
import { navigateInPage } from './screenTour.js';

const API_URL = '**/api/v1/**';
const NAME_KEY = /^(name|title|device|place|company)$|(?<!room)Name$/;
const NAME_SUFFIX = ' de La Rochefoucauld-Montmorency';

// A chat's id is an integer, and any other record's is a UUID.
export const RECORD_ID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}|(?<=^\/chats\/)\d+/g;

function createSampleSignIn(server) {
  return (person) => server.signIn(server.sample.people[person].id);
}

/** The admin of a new firm, or of a new provider, takes the place of each person of the sample. */
async function createNewAdminSignIn(server) {
  const firm = await server.createFirm();
  const provider = await setUpProvider(server);
  return (person) => (person in SAMPLE_COMPANIES.provider.people ? provider : firm).admin;
}

function failCalls(page) {
  return page.route(API_URL, (route) => route.fulfill({ status: 502, body: 'Bad Gateway' }));
}

function lengthenNames(page) {
  const lengthenName = (key, value) =>
    NAME_KEY.test(key) && typeof value === 'string' && value ? value + NAME_SUFFIX : value;
  return page.route(API_URL, async (route) => {
    // A call is still in flight when its context closes.
    const response = await route.fetch().catch(() => null);
    const text = response?.headers()['content-type']?.includes('json') && (await response.text());
    await (text ? route.fulfill({ response, json: JSON.parse(text, lengthenName) }) : route.fallback());
  });
}

/** Sets the browser's default font size to 150%. */
async function enlargeText(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', { fontSizes: { standard: 24 } });
}

async function reopenOffline({ screen, page, waitUntilIdle }) {
  await page.context().setOffline(true);
  await navigateInPage(page, '/no/such/page');
  await waitUntilIdle();
  await navigateInPage(page, screen.path);
  await waitUntilIdle();
}

const FULL_STATE = { hasSample: true, createSignIn: createSampleSignIn, hasScreen: () => true };

/** How to bring a screen into each state: the server's data, who signs in, and what is done to the page before and after. */
export const SCREEN_STATES = {
  full: FULL_STATE,
  empty: {
    hasSample: false,
    createSignIn: createNewAdminSignIn,
    hasScreen: ({ path }) => !path.match(RECORD_ID),
  },
  offline: { ...FULL_STATE, afterOpen: reopenOffline },
  failing: { ...FULL_STATE, beforeLoad: failCalls },
  'long-names': { ...FULL_STATE, beforeLoad: lengthenNames },
  'large-text': { ...FULL_STATE, beforeLoad: enlargeText },
};

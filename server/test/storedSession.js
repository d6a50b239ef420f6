/** Returns the values that the app stores once `user` has signed in and picked an enterprise. */
export async function buildStoredSession(server, user, enterpriseId) {
  const { items: enterprises } = await user.get('/enterprises');
  const state = {
    user: await user.get('/me'),
    enterprises,
    enterpriseId: enterpriseId ?? enterprises[0]?.id ?? null,
    clockOffsetMs: server.clock.now() - Date.now(),
  };
  return {
    'daybench.credentials': JSON.stringify({ serverUrl: server.url, token: user.token }),
    'daybench/session': JSON.stringify({ state, version: 0 }),
  };
}

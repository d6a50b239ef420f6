const TIMEOUT_MS = 10_000;

/** Sends each SMS as a GET of `urlTemplate`. The URL holds credentials and the code, so no error names it. */
export function createSmsGateway(urlTemplate) {
  return {
    async send({ to, text }) {
      const url = urlTemplate
        .replace('{to}', encodeURIComponent(to))
        .replace('{text}', encodeURIComponent(text));
      const response = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT_MS) }).catch((error) => {
        throw new Error(`SMS gateway request failed: ${error.cause?.code ?? error.name}`);
      });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`SMS gateway answered with status ${response.status}`);
    },
  };
}

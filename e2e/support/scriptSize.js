/** Resolves with the compressed bytes of the scripts that `page` has loaded once it shows a button. */
export async function measureFirstScreenScripts(page) {
  await page.getByRole('button').first().waitFor();
  return page.evaluate(async () => {
    const paintTime = await new Promise((resolve) => {
      new PerformanceObserver((entries) => {
        const [paint] = entries.getEntriesByName('first-contentful-paint');
        if (paint) resolve(paint.startTime);
      }).observe({ type: 'paint', buffered: true });
    });
    return performance
      .getEntriesByType('resource')
      .filter(({ name, startTime }) => name.endsWith('.js') && startTime < paintTime)
      .reduce((sum, { encodedBodySize }) => sum + encodedBodySize, 0);
  });
}

export async function addSampleData({ context, services, people }) {
  await context.write(() =>
    services.provider.updateSettings(people.sophie, {
      defaultCreditLimitCents: 100_000,
      paymentInstructions:
        'Bank transfer to Presqu’île Informatique\nIBAN FR00 0000 0000 0000 0000 0000 000\nGive your company’s name as the reference.',
      staffedHours: [
        { weekdays: [1, 2, 3, 4, 5], start: '08:00', end: '19:00' },
        { weekdays: [6], start: '09:00', end: '12:30' },
      ],
    }),
  );
  return [];
}

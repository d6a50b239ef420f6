export function describeCauseReason({ answer, question, article }, t) {
  return t(`diagnosis.reasons.${answer}`, { question, title: article.title });
}

/** The problem text of a ticket: the symptoms, the answers that were given, and the causes that they confirm. */
export function describeDiagnosedProblem(articles, causes, t) {
  const answeredCauses = causes.filter(({ answer }) => answer !== 'unsure');
  const confirmedCauses = causes.filter(({ answer }) => answer === 'yes');
  return [
    ...articles.map(({ title }) => title),
    ...answeredCauses.map(({ question, answer }) => `${question} ${t(`help.answers.${answer}`)}`),
    ...confirmedCauses.map(({ name }) => t('diagnosis.likelyCause', { name })),
  ].join('\n');
}

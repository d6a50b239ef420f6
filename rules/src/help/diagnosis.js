const LIKELIHOODS_BY_ANSWER = { yes: 'likely', unsure: 'possible', no: 'unlikely' };
const LIKELIHOOD_ORDER = Object.values(LIKELIHOODS_BY_ANSWER);

/** An article lists its causes from the most to the least common, which ranks those with equal answers. */
function rankCauses(articles, answers) {
  const causes = articles.flatMap((article) =>
    article.causes.map((cause, index) => {
      const answer = answers[cause.id] ?? 'unsure';
      return { ...cause, article, index, answer, likelihood: LIKELIHOODS_BY_ANSWER[answer] };
    }),
  );
  const getRank = ({ likelihood }) => LIKELIHOOD_ORDER.indexOf(likelihood);
  return causes.sort((first, second) => getRank(first) - getRank(second) || first.index - second.index);
}

/** A problem needs a visit if a confirmed cause does or, with none confirmed, if the problem usually does. */
function needsVisit(article, answers) {
  const confirmedCauses = article.causes.filter(({ id }) => answers[id] === 'yes');
  return (confirmedCauses.length > 0 ? confirmedCauses : [article]).some(({ mode }) => mode === 'onsite');
}

/** `articles` are the help articles of the chosen symptoms. `answers` maps a cause's id to the answer to its question. */
export function buildDiagnosis(articles, answers) {
  return {
    causes: rankCauses(articles, answers),
    mode: articles.some((article) => needsVisit(article, answers)) ? 'onsite' : 'remote',
    isUrgent: articles.some((article) => article.isUrgent),
  };
}

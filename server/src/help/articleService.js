import { pageArray } from '../platform/paging.js';
import { articleSchema, CATALOG_NAME, localizeArticle } from './articleCatalog.js';
import { createHelpBot } from './helpBot.js';

export function createArticleService({ services }) {
  services.catalogs.defineCatalog(CATALOG_NAME, articleSchema);
  const getArticles = () => services.catalogs.getCatalog(CATALOG_NAME);
  // The search index is built at the first question, and again once the catalog has been replaced.
  const botsByCatalog = new WeakMap();

  function answerQuestion(question) {
    const articles = getArticles();
    if (!botsByCatalog.has(articles)) botsByCatalog.set(articles, createHelpBot(articles));
    return botsByCatalog.get(articles).answerQuestion(question);
  }

  /** Keeps the order of `articleIds`, and skips those that have left the catalog. */
  function findArticles(articleIds, locale) {
    return articleIds
      .flatMap((articleId) => getArticles().filter(({ id }) => id === articleId))
      .map((article) => localizeArticle(article, locale));
  }

  function listArticles({ category, ...query }, locale) {
    const matches = getArticles().filter(({ categories }) => !category || categories.includes(category));
    const { items, next } = pageArray(matches, query);
    return { items: items.map((article) => localizeArticle(article, locale)), next };
  }

  return { answerQuestion, findArticles, listArticles };
}

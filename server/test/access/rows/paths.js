export const FIRM = '/enterprises/:enterpriseId';
export const SEARCH_QUERY = { q: 'confidential' };

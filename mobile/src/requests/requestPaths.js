export const getNewRequestPath = (type) => `/requests/new?type=${type}`;

/** The form filled in from `request`: it edits a draft, and copies any other request. */
export const getPrefilledFormPath = (request) => `${getNewRequestPath(request.type)}&sourceId=${request.id}`;

import { Router } from 'express';

/** Returns 'tasks' for both `/tasks/ID/comments` and `/enterprises/ID/tasks`. Express ignores a path's case. */
function getResourceName(path) {
  const [, firstSegment, , thirdSegment] = path.toLowerCase().split('/', 4);
  return firstSegment === 'enterprises' && thirdSegment ? thirdSegment : firstSegment;
}

/** One router for each resource, because a router tries its routes one by one. */
export function createResourceRouters() {
  const routersByResource = new Map();

  function getRouter(routePath) {
    const resourceName = getResourceName(routePath);
    if (!routersByResource.has(resourceName)) routersByResource.set(resourceName, Router());
    return routersByResource.get(resourceName);
  }

  function dispatchRequest(request, response, next) {
    const router = routersByResource.get(getResourceName(request.path));
    if (router) router(request, response, next);
    else next();
  }

  return { getRouter, dispatchRequest };
}

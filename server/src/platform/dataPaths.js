import path from 'node:path';

/** The layout of a data directory. A backup has the same `database` and `files`. */
export function getDataPaths(directory) {
  return {
    database: path.join(directory, 'daybench.sqlite'),
    files: path.join(directory, 'files'),
    spool: path.join(directory, 'spool'),
    backups: path.join(directory, 'backups'),
  };
}

const path = require('node:path');

module.exports = {
  apps: [
    {
      name: 'daybench',
      cwd: path.join(__dirname, '..'),
      script: 'server/index.js',
      // One process only: open sockets and rate limits live in its memory.
      exec_mode: 'fork',
      // Leaves time for calls and mail in flight to finish.
      kill_timeout: 20_000,
      exp_backoff_restart_delay: 500,
    },
  ],
};

const createAppConfig = require('../../mobile/app.config');

module.exports = (context) => ({ ...createAppConfig(context), slug: 'daybench-dev' });

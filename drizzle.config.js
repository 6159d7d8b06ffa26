const { defineConfig } = require('drizzle-kit');

module.exports = defineConfig({
  dialect: 'sqlite',
  driver: 'expo',
  schema: './src/app/db/schema',
  out: './src/app/db/migrations',
});

import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: 'mobile/src/api/generated',
  plugins: [{ name: '@hey-api/typescript', enums: 'javascript' }],
  logs: { file: false },
});

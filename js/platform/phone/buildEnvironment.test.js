import {transformSync} from '@babel/core';

function compileSource(source, environment) {
  const replacement = jest.replaceProperty(process, 'env', {...process.env, ...environment});
  const {code} = transformSync(source, {filename: 'index.js'});
  replacement.restore();
  return code;
}

test('the build inlines PLANA_SERVER_URL', () => {
  const code = compileSource('use(process.env.PLANA_SERVER_URL);', {PLANA_SERVER_URL: 'https://plana.test'});
  expect(code).toBe('use("https://plana.test");');
});

test('the build inlines no other environment variable', () => {
  const code = compileSource('use(process.env.PLANA_KEY_PASSWORD);', {PLANA_KEY_PASSWORD: 'secret'});
  expect(code).toBe('use(process.env.PLANA_KEY_PASSWORD);');
});

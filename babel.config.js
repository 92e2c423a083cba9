const { buildVariables } = require('./build.config')

module.exports = (api) => {
  if (
    api.env('production') &&
    !process.env.BOOTHNOTE_API_URL?.startsWith('https://')
  ) {
    throw new Error(
      'A release build needs BOOTHNOTE_API_URL set to an https:// address, in .env or the environment.'
    )
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ['module-resolver', { alias: { '@': './src' } }],
      ['transform-inline-environment-variables', { include: buildVariables }],
      // zod uses `export * as`, which the preset does not transform.
      '@babel/plugin-transform-export-namespace-from',
      // The worklets plugin must come last.
      'react-native-worklets/plugin',
    ],
  }
}

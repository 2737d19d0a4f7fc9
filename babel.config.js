const {paths} = require('./tsconfig.json').compilerOptions;

// tsconfig.json declares the path aliases once, for TypeScript, Metro and Jest.
const alias = Object.fromEntries(
  Object.entries(paths).map(([name, [target]]) => [
    name.replace('/*', ''),
    target.replace('/*', ''),
  ]),
);

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  overrides: [
    {
      exclude: filename => filename?.includes('node_modules'),
      plugins: [['module-resolver', {alias, cwd: __dirname}]],
    },
  ],
};

/**
 * A Babel plugin that turns `export { default as X } from './x'` into a getter. Metro inlines other
 * requires but not these, so one `require('react-native')` would run all of React Native for Web.
 */
module.exports = ({ template }) => {
  const getter = template.statement(
    'Object.defineProperty(exports, NAME, { enumerable: true, get: () => require(SOURCE).default })',
  );
  const marker = template.statement(
    'Object.defineProperty(exports, "__esModule", { value: true })',
  );
  return {
    visitor: {
      Program(program) {
        program.node.body = [
          marker(),
          ...program.node.body.map(({ specifiers: [{ exported }], source }) =>
            getter({ NAME: JSON.stringify(exported.name), SOURCE: source }),
          ),
        ];
      },
    },
  };
};

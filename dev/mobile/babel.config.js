const createAppConfig = require('@miyar/mobile/babel.config');

/** onnxruntime-web marks a computed `import()` as `webpackIgnore:true`, which Metro accepts only with a space. */
const markIgnoredImports = () => ({
  visitor: {
    Import({ parentPath }, { filename }) {
      if (filename.includes('onnxruntime-web')) parentPath.addComment('leading', '@metro-ignore');
    },
  },
});

module.exports = (api) => ({ ...createAppConfig(api), plugins: [markIgnoredImports] });

module.exports = (api) => {
  if (api.caller((caller) => caller?.platform) !== "web") return { presets: ["babel-preset-expo"] };

  // A browser has no second thread for worklets, so it needs no copy of their source.
  const worklets = { omitNativeOnlyData: true, substituteWebPlatformChecks: true };
  return {
    presets: [["babel-preset-expo", { worklets: false, reanimated: false }]],
    plugins: [namedImports],
    // There the plugin only finds the values that a hook follows, and Reanimated lists its own.
    overrides: [
      {
        exclude: /node_modules.react-native-reanimated/,
        plugins: [["react-native-worklets/plugin", worklets]],
      },
    ],
  };
};

/**
 * Turns `import * as z from "zod"; z.string()` into `import { string } from "zod"; string()`, as
 * webpack and Rollup do. Expo's tree shaking keeps all of a module that is imported with a star.
 */
function namedImports({ types: t }) {
  const readsOneName = ({ key, parent }) =>
    key === "object" && t.isMemberExpression(parent, { computed: false });

  function importByName(star) {
    const { scope, node } = star;
    const uses = scope.getBinding(node.local.name).referencePaths;
    // Expo drops an unused `export { z }` only if the module itself has no `z`.
    if (uses.length === 0 || !uses.every(readsOneName)) return scope.rename(node.local.name);

    const locals = new Map();
    for (const { parent, parentPath } of uses) {
      const { name } = parent.property;
      if (!locals.has(name)) locals.set(name, scope.generateUid(name));
      parentPath.replaceWith(t.identifier(locals.get(name)));
    }
    star.replaceWithMultiple(
      [...locals].map(([name, local]) =>
        t.importSpecifier(t.identifier(local), t.identifier(name)),
      ),
    );
  }

  // By the end of a file its types and JSX are gone, so every use of an import is plain JavaScript.
  function exit(program) {
    const stars = program
      .get("body")
      .flatMap((line) => (line.isImportDeclaration() ? line.get("specifiers") : []))
      .filter((specifier) => specifier.isImportNamespaceSpecifier());
    if (stars.length > 0) program.scope.crawl();
    stars.forEach(importByName);
  }

  return { visitor: { Program: { exit } } };
}

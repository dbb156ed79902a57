const { parseSync, traverse } = require("@babel/core");

function createSourceError({ loc }, message) {
  return new Error(`${loc.filename}:${loc.start.line}: ${message}`);
}

/** The export that `Namespace.member` reads, as a list that is empty for a reference in a type. */
function readMemberNames(reference) {
  const { node, parent, parentPath } = reference;
  if (parentPath.isTSQualifiedName() || parentPath.isTSTypeQuery()) return [];
  if (parentPath.isMemberExpression({ object: node, computed: false })) {
    return [parent.property.name];
  }
  throw createSourceError(
    node,
    `tree shaking needs each use of ${node.name} to have the form ${node.name}.member`,
  );
}

function readExportNames(specifier) {
  const { node, scope } = specifier;
  if (specifier.isImportDefaultSpecifier()) return ["default"];
  if (specifier.isImportSpecifier()) return node.importKind === "type" ? [] : [node.imported.name];
  return scope.getBinding(node.local.name).referencePaths.flatMap(readMemberNames);
}

/**
 * Lists the import declarations of a TypeScript file whose module name passes `isIncluded`, each
 * with the exports that the file uses at run time.
 */
function collectImports({ filename, source, isIncluded }) {
  const ast = parseSync(source, {
    filename,
    configFile: false,
    babelrc: false,
    parserOpts: {
      sourceFilename: filename,
      plugins: filename.endsWith(".tsx") ? ["typescript", "jsx"] : ["typescript"],
    },
  });
  const imports = [];
  traverse(ast, {
    ImportDeclaration(declaration) {
      const moduleName = declaration.node.source.value;
      if (declaration.node.importKind === "type" || !isIncluded(moduleName)) return;
      const exportNames = declaration.get("specifiers").flatMap(readExportNames);
      imports.push({ moduleName, exportNames });
    },
    "ExportNamedDeclaration|ExportAllDeclaration"({ node }) {
      if (node.exportKind === "type" || !node.source || !isIncluded(node.source.value)) return;
      throw createSourceError(
        node,
        `tree shaking cannot follow a re-export of ${node.source.value}`,
      );
    },
  });
  return imports;
}

module.exports = { collectImports };

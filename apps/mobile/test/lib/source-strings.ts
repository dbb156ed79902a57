import ts from "typescript";

const WORDED =
  /^(.*[lL]abel|(?!enterKey).*[hH]int|title|message|placeholder|action|dismiss|details?|note|shown|body|alt)$/;

function nodesOf(root: ts.Node) {
  const nodes: ts.Node[] = [root];
  for (const node of nodes) node.forEachChild((child) => void nodes.push(child));
  return nodes;
}

/** Follows a value up through choices and joins, to see whether the user would read it. */
function isShown(node: ts.Node): boolean {
  const { parent } = node;
  if (ts.isJsxElement(parent) || ts.isJsxFragment(parent)) return true;
  if (ts.isJsxAttribute(parent) || ts.isPropertyAssignment(parent))
    return WORDED.test(parent.name.getText());
  if (ts.isCallExpression(parent))
    return parent.expression.getText() === "toast" && parent.arguments[0] === node;
  if (ts.isConditionalExpression(parent)) return parent.condition !== node && isShown(parent);
  if (ts.isBinaryExpression(parent))
    return ["??", "||", "&&", "+"].includes(parent.operatorToken.getText()) && isShown(parent);
  const wrappers = [
    ts.isJsxExpression,
    ts.isParenthesizedExpression,
    ts.isArrayLiteralExpression,
    ts.isTemplateSpan,
    ts.isTemplateExpression,
  ];
  return wrappers.some((is) => is(parent)) && isShown(parent);
}

/** Words that a file puts on the screen without a catalogue. */
export const writtenText = (file: ts.SourceFile) =>
  nodesOf(file)
    .filter(
      (node) => ts.isJsxText(node) || ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node),
    )
    .filter((node) => /\p{L}/u.test(node.text) && !/^\w+(\.\w+)+$/.test(node.text) && isShown(node))
    .map((node) => node.text.trim());

/** Every key that a call of `t` can be given, by its type. */
export const usedKeys = (file: ts.SourceFile, checker: ts.TypeChecker) =>
  nodesOf(file)
    .filter(ts.isCallExpression)
    .filter((call) => /(^|\.)t$/.test(call.expression.getText()))
    .map((call) => checker.getTypeAtLocation(call.arguments[0]!))
    .flatMap((type) => (type.isUnion() ? type.types : [type]))
    .flatMap((type) => (type.isStringLiteral() ? [type.value] : []));

import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import type { StyleRule } from "react-native-css/compiler";
import ts from "typescript";

import { APP } from "./prebuild";

const SOURCE = join(APP, "src");

/** The app's CSS as a phone gets it: each class's rules, by its name. */
export function compileForPhones(): Map<string, StyleRule[]> {
  const script = join(__dirname, "print-styles.mjs");
  const output = execFileSync(process.execPath, [script], {
    cwd: APP,
    encoding: "utf8",
  });
  return new Map(JSON.parse(output));
}

/** The texts that an expression can come to, leaving out its conditions. */
function textsOf(node: ts.Node | undefined): string[] {
  if (!node) return [];
  if (ts.isStringLiteralLike(node)) return [node.text];
  if (ts.isJsxExpression(node) || ts.isParenthesizedExpression(node))
    return textsOf(node.expression);
  if (ts.isConditionalExpression(node))
    return [node.whenTrue, node.whenFalse].flatMap(textsOf);
  if (!ts.isTemplateExpression(node)) return [];
  return [
    node.head.text,
    ...node.templateSpans.flatMap(({ expression, literal }) => [
      ...textsOf(expression),
      literal.text,
    ]),
  ];
}

function classTextsIn(node: ts.Node): string[] {
  return ts.isJsxAttribute(node) && node.name.getText() === "className"
    ? textsOf(node.initializer)
    : node.getChildren().flatMap(classTextsIn);
}

/** Every class that is written in a `className`. */
export function usedClasses(): string[] {
  const texts = readdirSync(SOURCE, { recursive: true, encoding: "utf8" })
    .filter((file) => /(?<!\.web|\.test)\.tsx$/.test(file))
    .flatMap((file) => {
      const source = readFileSync(join(SOURCE, file), "utf8");
      return classTextsIn(
        ts.createSourceFile(file, source, ts.ScriptTarget.Latest, true),
      );
    });
  return [...new Set(texts.join(" ").trim().split(/\s+/))];
}

import Parser from "tree-sitter";
import Swift from "tree-sitter-swift";

/** Syntax only: nothing here checks a Swift type or name. */
export function parseSwift(source: string): Parser.SyntaxNode {
  const parser = new Parser();
  parser.setLanguage(Swift as Parser.Language);
  return parser.parse(source).rootNode;
}

/** Each struct's stored properties, with their types as written. */
export function structsIn(
  source: string,
): Record<string, Record<string, string>> {
  const structs = parseSwift(source)
    .descendantsOfType("class_declaration")
    .filter((node) => node.text.startsWith("struct"));
  return Object.fromEntries(
    structs.map((struct) => {
      const members = struct.childForFieldName("body")?.namedChildren ?? [];
      const fields = members
        .map(({ text }) => /^(?:let|var) (\w+): (\S+)$/.exec(text))
        .flatMap((match) => (match ? [match.slice(1)] : []));
      return [
        struct.childForFieldName("name")?.text,
        Object.fromEntries(fields),
      ];
    }),
  );
}
